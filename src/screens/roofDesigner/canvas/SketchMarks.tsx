import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { toPathData } from '@/components/roof/RoofDrawing';
import { projectPoint, type Projection } from '@/domain/roof/camera';
import { toWorld } from '@/domain/roof/faceFrame';
import { listEdges } from '@/domain/roof/polygon';
import type { Sketch } from '@/domain/roof/sketch';
import type { Point2 } from '@/domain/roof/types';
import { getDistance2, interpolate2 } from '@/domain/roof/vector';
import { useFormat } from '@/i18n';
import { colors, withOpacity } from '@/theme';
import { roofColors } from '@/theme/roofColors';

import { Anchor } from './Anchor';
import { CanvasLabel } from './CanvasLabel';

const MIN_LABELLED_LENGTH = 90;

interface SketchMarksProps {
  sketch: Sketch;
  projection: Projection;
}

/** The polygon being drawn. Its first vertex grows once a tap on it would close the polygon. */
export function SketchMarks({ sketch: { plane, points, faceId }, projection }: SketchMarksProps) {
  const format = useFormat();
  const toPixel = (point: Point2) => projectPoint(projection, toWorld(plane, point));
  const pixels = points.map(toPixel);
  const color = faceId === null ? colors.accent : roofColors.zoneOutline;
  const labelledEdges = listEdges(points)
    .slice(0, -1)
    .filter(([start, end]) => getDistance2(toPixel(start), toPixel(end)) >= MIN_LABELLED_LENGTH);

  return (
    <>
      <Svg style={StyleSheet.absoluteFill} {...projection.viewport} stroke={color}>
        <Path
          d={toPathData(pixels)}
          fill={withOpacity(color, 0.25)}
          strokeWidth={1.5}
          strokeDasharray="6 6"
        />
        <Path d={toPathData(pixels, false)} fill="none" strokeWidth={3} strokeLinejoin="round" />
        {pixels.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={index === 0 && pixels.length >= 3 ? 14 : 7}
            fill={colors.white}
            strokeWidth={4}
          />
        ))}
      </Svg>
      {labelledEdges.map(([start, end], index) => (
        <Anchor key={index} pixel={toPixel(interpolate2(start, end, 0.5))}>
          <CanvasLabel text={format.quantity(getDistance2(start, end), 'm', 2, 2)} />
        </Anchor>
      ))}
    </>
  );
}
