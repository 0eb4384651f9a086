import { getBounds } from '@/domain/roof/polygon';
import { createHorizontalPlane } from '@/domain/roof/picking';
import type { Rectangle } from '@/domain/roof/types';
import type { Opening, Wall } from '@/domain/roof/walls';
import { roofColors } from '@/theme/roofColors';

import type { Box, Surface } from './meshes';

/** Keeps the top of a wall from showing through the roof in a 16-bit depth buffer. */
const ROOF_CLEARANCE_M = 0.05;
const PAVING_WIDTH_M = 0.8;
const PLINTH_HEIGHT_M = 0.32;
const FRAME_WIDTH_M = 0.07;
const SHUTTER_WIDTH_M = 0.42;

export function createWallSurface(wall: Wall): Surface {
  const outline = wall.outline.map(({ x, y }) => ({ x, y: Math.max(0, y - ROOF_CLEARANCE_M) }));
  const getTop = (x: number) => Math.max(...outline.map((point) => (point.x === x ? point.y : 0)));
  return {
    plane: wall,
    outline,
    color: roofColors.wall,
    getUv: ({ x, y }) => ({ x: getTop(x) - y, y }),
  };
}

function createRelief(wall: Wall, rectangle: Rectangle, depth: number, color: string): Box {
  return { ...rectangle, plane: wall, bottom: 0, top: depth, color };
}

function listOpeningBoxes(wall: Wall, { kind, x, y, width, height }: Opening): Box[] {
  const margin = FRAME_WIDTH_M;
  const frame = createRelief(wall, { x, y, width, height }, 0.03, roofColors.joinery);
  const inner = {
    x: x + margin,
    y: y + margin,
    width: width - 2 * margin,
    height: height - 2 * margin,
  };
  if (kind === 'door') {
    const step = { x: x - 0.2, y: 0, width: width + 0.4, height: 0.16 };
    const light = { x: x + width / 2 - 0.1, y: y + 1, width: 0.2, height: 0.85 };
    return [
      frame,
      createRelief(wall, inner, 0.06, roofColors.door),
      createRelief(wall, light, 0.08, roofColors.skylight),
      createRelief(wall, step, 0.45, roofColors.plinth),
    ];
  }
  const mullion = { x: x + (width - margin) / 2, y, width: margin, height };
  const sill = { x: x - 0.06, y: y - 0.07, width: width + 0.12, height: 0.07 };
  return [
    frame,
    createRelief(wall, inner, 0.05, roofColors.glass),
    createRelief(wall, mullion, 0.07, roofColors.joinery),
    createRelief(wall, sill, 0.12, roofColors.plinth),
    ...[x - SHUTTER_WIDTH_M, x + width].map((shutterX) =>
      createRelief(
        wall,
        { x: shutterX, y, width: SHUTTER_WIDTH_M, height },
        0.06,
        roofColors.shutter,
      ),
    ),
  ];
}

function createPaving(wall: Wall, width: number): Box {
  const { origin, xAxis, normal } = wall;
  const inward = { x: -normal.x, y: -normal.y, z: 0 };
  return {
    plane: { ...createHorizontalPlane(0), origin, xAxis, yAxis: inward },
    x: -PAVING_WIDTH_M,
    y: -PAVING_WIDTH_M,
    width: width + 2 * PAVING_WIDTH_M,
    height: PAVING_WIDTH_M,
    bottom: 0,
    top: 0.04,
    color: roofColors.paving,
  };
}

/** Returns the paving, plinth, windows and door of `wall`. */
export function listWallBoxes(wall: Wall): Box[] {
  const { width, height } = getBounds(wall.outline);
  const plinth = { x: 0, y: 0, width, height: Math.min(PLINTH_HEIGHT_M, height / 8) };
  return [
    createPaving(wall, width),
    createRelief(wall, plinth, 0.02, roofColors.plinth),
    ...wall.openings.flatMap((opening) => listOpeningBoxes(wall, opening)),
  ];
}
