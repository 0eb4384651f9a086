import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii } from '@/theme';
import { roofColors } from '@/theme/roofColors';

import { RoofDrawing } from './RoofDrawing';
import { useRoof } from './useRoof';

interface RoofThumbnailProps {
  projectId: string;
  size?: number;
}

/** A house in outline, which cannot be mistaken for the client's own roof. */
function UndrawnRoof({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72">
      <Path d="M12 33 24 18l28 5 9 12-26 4Z" fill={colors.highlight} />
      <Path
        d="M12 33 24 18l28 5 9 12-26 4-11-21M15 30v19l20 7 23-6V36M35 39v17M43 54v-9l6-1.3v9"
        fill="none"
        stroke={colors.controlBorder}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function RoofThumbnail({ projectId, size = 72 }: RoofThumbnailProps) {
  const { models } = useRoof(projectId);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {models.length > 0 ? (
        <RoofDrawing models={models} width={size} height={size} />
      ) : (
        <UndrawnRoof size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.panel, backgroundColor: roofColors.ground, overflow: 'hidden' },
});
