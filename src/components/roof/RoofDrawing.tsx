import { memo } from 'react';
import Svg, { Path, type PathProps } from 'react-native-svg';

import type { ViewMode } from '@/domain/roof/camera';
import type { FaceModel } from '@/domain/roof/roofModel';
import { projectRoof, type RoofPolygon, type RoofView } from '@/domain/roof/roofView';
import type { Point2, Size } from '@/domain/roof/types';
import { roofColors, sampleGradient } from '@/theme/roofColors';

interface RoofDrawingProps extends Size {
  models: readonly FaceModel[];
  mode?: ViewMode;
}

export function toPathData(points: readonly Point2[], isClosed = true): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}${isClosed ? 'Z' : ''}`;
}

function getPaint({ kind, intensity, isTerrace }: RoofPolygon, lineWidth: number): PathProps {
  // An outline of the fill colour closes the hairline between two adjacent polygons.
  const fillSeamless = (color: string) => ({ fill: color, stroke: color, strokeWidth: 0.5 });
  switch (kind) {
    case 'shadow':
      return fillSeamless(roofColors.flatShadow);
    case 'wall':
      return fillSeamless(sampleGradient(roofColors.flatWall, intensity * 1.25));
    case 'opening':
      return { fill: roofColors.glass };
    case 'face': {
      if (isTerrace)
        return { fill: roofColors.terrace, stroke: roofColors.joinery, strokeWidth: 3 * lineWidth };
      const fill = sampleGradient(roofColors.flatTiles, intensity ** 2);
      return { fill, stroke: roofColors.ridge, strokeWidth: 2 * lineWidth };
    }
    case 'panel':
      return { fill: roofColors.panelCell, stroke: roofColors.panelFrame, strokeWidth: lineWidth };
    case 'zone':
      return {
        fill: roofColors.zone,
        fillOpacity: 0.2 + intensity / 2,
        stroke: roofColors.zoneOutline,
        strokeWidth: lineWidth,
      };
  }
}

/** Joins the panels of a face into one path, since each path is a native view. */
function listPaths(polygons: readonly RoofPolygon[]) {
  const paths: { polygon: RoofPolygon; data: string }[] = [];
  for (const polygon of polygons) {
    const previous = paths.at(-1);
    const isRepeated = polygon.kind === 'panel' || polygon.kind === 'opening';
    if (isRepeated && previous?.polygon.kind === polygon.kind) {
      previous.data += toPathData(polygon.points);
    } else {
      paths.push({ polygon, data: toPathData(polygon.points) });
    }
  }
  return paths;
}

export function ProjectedRoof({ width, height, polygons }: RoofView) {
  const lineWidth = Math.min(0.9, Math.min(width, height) / 280);
  return (
    <Svg width={width} height={height}>
      {listPaths(polygons).map(({ polygon, data }, index) => (
        <Path key={index} d={data} strokeLinejoin="round" {...getPaint(polygon, lineWidth)} />
      ))}
    </Svg>
  );
}

/** A roof fitted to a fixed size, on a transparent background. */
export const RoofDrawing = memo(function RoofDrawing({
  models,
  mode = 'perspective',
  ...size
}: RoofDrawingProps) {
  return <ProjectedRoof {...projectRoof(models, mode, size)} />;
});
