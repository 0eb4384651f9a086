import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { toPathData } from '@/components/roof/RoofDrawing';
import { projectPoint, type Projection } from '@/domain/roof/camera';
import { toWorld } from '@/domain/roof/faceFrame';
import { isFacingEye } from '@/domain/roof/roofView';
import type { SelectedObject } from '@/domain/roof/selection';
import type { SnapFeedback } from '@/domain/roof/touchSnapping';
import type { Point3 } from '@/domain/roof/types';
import { colors, withOpacity } from '@/theme';
import { roofColors } from '@/theme/roofColors';

import type { DesignerProps } from '../hooks/useDesigner';

interface OutlinesProps extends DesignerProps {
  projection: Projection;
  snapFeedback: SnapFeedback | null;
}

function listSelectedOutlines(selected: SelectedObject, projection: Projection): Point3[][] {
  if (selected.kind !== 'building') {
    return [selected.outline.map((point) => toWorld(selected.plane, point))];
  }
  return selected.models
    .filter(({ frame }) => isFacingEye(frame, projection))
    .map(({ worldOutline }) => worldOutline);
}

/** The selection and the snapping guides, in SVG because GL lines are one pixel wide. */
export function Outlines({
  designer: { selected, tool },
  projection,
  snapFeedback,
}: OutlinesProps) {
  if (!selected || tool !== 'select') return null;
  const toPath = (points: readonly Point3[]) =>
    toPathData(points.map((point) => projectPoint(projection, point)));
  const selectionPath = listSelectedOutlines(selected, projection).map(toPath).join('');
  const snappedVertex = snapFeedback?.vertex && projectPoint(projection, snapFeedback.vertex);

  return (
    <Svg style={StyleSheet.absoluteFill} {...projection.viewport} fill="none">
      <Path
        d={selectionPath}
        stroke={withOpacity(colors.accent, 0.6)}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Path d={selectionPath} stroke={colors.white} strokeWidth={2} strokeLinejoin="round" />
      {snapFeedback?.guides.map((guide, index) => (
        <Path key={index} d={toPath(guide)} stroke={roofColors.guide} strokeWidth={3} />
      ))}
      {snappedVertex && (
        <Circle
          cx={snappedVertex.x}
          cy={snappedVertex.y}
          r={20}
          stroke={roofColors.guide}
          strokeWidth={3}
        />
      )}
    </Svg>
  );
}
