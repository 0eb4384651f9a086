import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/roof/types';
import { roofColors } from '@/theme/roofColors';

import type { DesignerProps } from '../hooks/useDesigner';
import { RoofCanvas } from './RoofCanvas';

interface CanvasPaneProps extends DesignerProps {
  /** The height of the sheet over the bottom of the canvas. */
  coveredHeight: number;
}

/** Measures the space for the canvas, since the camera cannot exist without a viewport. */
export function CanvasPane(props: CanvasPaneProps) {
  const [viewport, setViewport] = useState<Size | null>(null);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    const hasChanged = width !== viewport?.width || height !== viewport.height;
    if (hasChanged && width > 0 && height > 0) setViewport({ width, height });
  }

  return (
    <View testID="roof-canvas-pane" style={styles.pane} onLayout={measure}>
      {viewport && <RoofCanvas {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: roofColors.sky },
});
