import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ViewMode } from '@/domain/roof/camera';
import type { FaceModel } from '@/domain/roof/roofModel';
import type { Size } from '@/domain/roof/types';

import { RoofDrawing } from './RoofDrawing';
import { createSampleModels } from './sampleModels';

const SAMPLE_MODELS = createSampleModels({ tilt: 35 }, 14);

interface RoofIllustrationProps {
  /** A sample house is drawn when there are none. */
  models: readonly FaceModel[];
  mode?: ViewMode;
  style?: StyleProp<ViewStyle>;
}

/** A roof that fills its parent. It is decorative: the text beside it gives the figures. */
export function RoofIllustration({ models, mode, style }: RoofIllustrationProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.container, style]}
    >
      {size && size.width > 0 && size.height > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <RoofDrawing
            models={models.length > 0 ? models : SAMPLE_MODELS}
            mode={mode}
            width={size.width}
            height={size.height}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'stretch', overflow: 'hidden' },
});
