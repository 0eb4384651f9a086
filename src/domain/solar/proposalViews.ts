import type { ProposalShape, ProposalView } from '@/api/generated/schema';

import type { ViewMode } from '../roof/camera';
import { getBounds } from '../roof/polygon';
import type { FaceModel } from '../roof/roofModel';
import { projectRoof, type RoofPolygon } from '../roof/roofView';
import type { Point2, Rectangle } from '../roof/types';
import { getCenter3 } from '../roof/vector';
import { sumValues } from './series';

const VIEW_SIZE = 2000;

/** Past this count, drawing each panel would exceed the size limit of a request. */
const MAX_DRAWN_PANEL_COUNT = 1000;
const MAX_PANEL_GAP_M = 0.1;

function mergePanelRows(panels: readonly Rectangle[]): Rectangle[] {
  const rows: Rectangle[] = [];
  for (const panel of [...panels].sort((a, b) => a.y - b.y || a.x - b.x)) {
    const row = rows[rows.length - 1];
    if (row?.y === panel.y && panel.x - (row.x + row.width) < MAX_PANEL_GAP_M) {
      row.width = panel.x + panel.width - row.x;
    } else {
      rows.push({ ...panel });
    }
  }
  return rows;
}

function limitPanelCount(models: readonly FaceModel[]): readonly FaceModel[] {
  if (sumValues(models.map((model) => model.panels.length)) <= MAX_DRAWN_PANEL_COUNT) return models;
  return models.map((model) => ({ ...model, panels: mergePanelRows(model.panels) }));
}

/** The panels of a face follow each other and never overlap, so they share one shape. */
function groupShapes(polygons: RoofPolygon[], toView: (point: Point2) => Point2): ProposalShape[] {
  const shapes: ProposalShape[] = [];
  for (const { kind, isTerrace, intensity, points } of polygons) {
    const coordinates = points.map(toView).flatMap(({ x, y }) => [x, y]);
    const previous = shapes[shapes.length - 1];
    if (kind === 'panel' && previous?.kind === 'panel') previous.polygons.push(coordinates);
    else shapes.push({ kind: isTerrace ? 'terrace' : kind, intensity, polygons: [coordinates] });
  }
  return shapes;
}

/** Projects a roof to whole coordinates, cropped to what it draws. A plan numbers its faces. */
export function buildProposalView(models: readonly FaceModel[], mode: ViewMode): ProposalView {
  const size = { width: VIEW_SIZE, height: VIEW_SIZE };
  const { polygons } = projectRoof(limitPanelCount(models), mode, size);
  const bounds = getBounds(polygons.flatMap((polygon) => polygon.points));
  const scale = VIEW_SIZE / Math.max(bounds.width, bounds.height, 1);
  const toView = ({ x, y }: Point2) => ({
    x: Math.round((x - bounds.x) * scale),
    y: Math.round((y - bounds.y) * scale),
  });
  const view = {
    width: Math.max(1, Math.round(bounds.width * scale)),
    height: Math.max(1, Math.round(bounds.height * scale)),
    shapes: groupShapes(polygons, toView),
  };
  if (mode !== 'plan') return { ...view, unitsPerMetre: null, labels: [] };

  const drawn = getBounds(polygons.flatMap(({ kind, points }) => (kind === 'face' ? points : [])));
  const world = getBounds(models.flatMap((model) => model.worldOutline));
  const pixelsPerMetre = (drawn.width + drawn.height) / (world.width + world.height);
  const clampToView = (value: number) => Math.min(VIEW_SIZE, Math.max(0, value));
  const labels = models.map((model, index) => {
    const center = getCenter3(model.worldOutline);
    const { x, y } = toView({
      x: drawn.x + (center.x - world.x) * pixelsPerMetre,
      y: drawn.y + drawn.height - (center.y - world.y) * pixelsPerMetre,
    });
    return { faceNumber: index + 1, x: clampToView(x), y: clampToView(y) };
  });
  return { ...view, unitsPerMetre: pixelsPerMetre * scale, labels };
}
