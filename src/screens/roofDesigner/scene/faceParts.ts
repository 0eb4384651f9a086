import { isJoint } from '@/domain/roof/buildings';
import { toWorld, type Plane } from '@/domain/roof/faceFrame';
import { listEdges } from '@/domain/roof/polygon';
import type { FaceModel } from '@/domain/roof/roofModel';
import { getZonePlane } from '@/domain/roof/selection';
import { clipZone } from '@/domain/roof/shade';
import type { Point2 } from '@/domain/roof/types';
import { getDirection2, getDistance2 } from '@/domain/roof/vector';
import { isTerrace } from '@/domain/roof/walls';
import { roofColors } from '@/theme/roofColors';

import type { Box, Surface } from './meshes';

/** Cross-sections of the parts that run along an edge, in metres. */
const PROFILES = {
  ridge: { height: 0.2, bottom: -0.05, top: 0.06, color: roofColors.ridge },
  verge: { height: 0.14, bottom: -0.02, top: 0.04, color: roofColors.ridge },
  fascia: { height: 0.06, bottom: -0.2, top: -0.02, color: roofColors.joinery },
  gutter: { height: 0.16, bottom: -0.13, top: -0.02, color: roofColors.gutter },
  parapet: { height: 0.26, bottom: -0.12, top: 0.16, color: roofColors.joinery },
};
const PANEL_ELEVATION = { bottom: 0.07, top: 0.11 };
const EAVE_TOLERANCE_M = 0.01;

/** Returns `plane` with its origin at `origin` and its x axis along `direction`. */
function turnPlane(plane: Plane, origin: Point2, direction: Point2): Plane {
  const axes = { ...plane, origin: { x: 0, y: 0, z: 0 } };
  return {
    origin: toWorld(plane, origin),
    xAxis: toWorld(axes, direction),
    yAxis: toWorld(axes, { x: -direction.y, y: direction.x }),
    normal: plane.normal,
  };
}

/** Returns the ridge tiles, verges, gutters or parapets along the edges of a face. */
export function listEdgeBoxes(model: FaceModel, building: readonly FaceModel[]): Box[] {
  const { frame, face } = model;
  return listEdges(frame.outline).flatMap(([start, end]) => {
    const plane = turnPlane(frame, start, getDirection2(start, end));
    const width = getDistance2(start, end);
    const createBox = (profile: (typeof PROFILES)[keyof typeof PROFILES], extension = 0): Box => ({
      ...profile,
      plane,
      x: -extension,
      y: -profile.height / 2,
      width: width + 2 * extension,
    });
    if (isJoint([toWorld(frame, start), toWorld(frame, end)], model, building)) {
      return isTerrace(face) ? [] : [createBox(PROFILES.ridge)];
    }
    if (isTerrace(face)) return [createBox(PROFILES.parapet, PROFILES.parapet.height / 2)];
    const isEave = Math.max(start.y, end.y) < EAVE_TOLERANCE_M;
    return [createBox(isEave ? PROFILES.gutter : PROFILES.verge), createBox(PROFILES.fascia)];
  });
}

/** A landscape panel is a portrait panel turned a quarter, so that its cells turn with it. */
export function listPanelBoxes({ face, frame, panels }: FaceModel): Box[] {
  if (face.panelOrientation === 'portrait') {
    return panels.map((panel) => ({ ...panel, ...PANEL_ELEVATION, plane: frame }));
  }
  const plane = turnPlane(frame, { x: 0, y: 0 }, { x: 0, y: 1 });
  return panels.map(({ x, y, width, height }) => ({
    ...PANEL_ELEVATION,
    plane,
    x: y,
    y: -x - width,
    width: height,
    height: width,
  }));
}

export function listZoneSurfaces({ face, frame }: FaceModel): Surface[] {
  const plane = getZonePlane(frame);
  return face.zones.flatMap((zone) =>
    clipZone(frame.outline, zone).map((outline) => ({
      plane,
      outline,
      color: roofColors.zone,
      opacity: 0.3 + (0.5 * zone.lossPct) / 100,
    })),
  );
}
