import { getAxes, type Axes } from './faceFrame';
import { getBounds, getRectangleCenter } from './polygon';
import type { FaceModel } from './roofModel';
import type { Point2, Point3, Size } from './types';
import { add3, dot3, getCenter3, normalizeAngle, subtract3, toRadians } from './vector';

export type ViewMode = 'plan' | 'perspective';

/** One camera drives the GL scene, touch picking and the SVG views. Angles are in degrees. */
export interface Camera {
  target: Point3;
  /** The azimuth of the eye, seen from the target: at 0 it is south and looks north. */
  heading: number;
  /** The angle of the eye above the horizon. */
  elevation: number;
  /** The height in metres that the viewport spans at the target. */
  spanM: number;
  /** Vertical. */
  fieldOfView: number;
}

export type CameraAngles = Pick<Camera, 'heading' | 'elevation' | 'fieldOfView'>;

/** `xAxis` points right, `yAxis` up and `normal` back at the eye. */
export interface Projection extends Axes {
  eye: Point3;
  distance: number;
  /** In pixels. */
  focalLength: number;
  viewport: Size;
}

/** A field of view this narrow shows no perspective. */
const PLAN_ANGLES: CameraAngles = { heading: 0, elevation: 90, fieldOfView: 1 };
const PERSPECTIVE_ANGLES: CameraAngles = { heading: -32, elevation: 27, fieldOfView: 24 };
const FIT_ITERATION_COUNT = 4;
const MIN_VIEW_COSINE = 0.3;
const MIN_DEPTH_M = 0.1;

/** A perspective looks obliquely at the face with the most panels, or else the most southern. */
export function getDefaultAngles(mode: ViewMode, models: readonly FaceModel[]): CameraAngles {
  if (mode === 'plan') return PLAN_ANGLES;
  const [mainFace] = models
    .map((model) => model.face)
    .sort((a, b) => b.panelCount - a.panelCount || Math.abs(a.azimuth) - Math.abs(b.azimuth));
  const heading = normalizeAngle(PERSPECTIVE_ANGLES.heading + (mainFace?.azimuth ?? 0));
  return { ...PERSPECTIVE_ANGLES, heading };
}

export function createProjection(camera: Camera, viewport: Size): Projection {
  const axes = getAxes(90 - camera.elevation, camera.heading);
  const halfTangent = Math.tan(toRadians(camera.fieldOfView / 2));
  const distance = camera.spanM / 2 / halfTangent;
  return {
    ...axes,
    eye: add3(camera.target, axes.normal, distance),
    distance,
    focalLength: viewport.height / 2 / halfTangent,
    viewport,
  };
}

/** Returns the distance of `point` in front of the eye, along the view direction. */
export function getDepth(projection: Projection, point: Point3): number {
  return dot3(subtract3(projection.eye, point), projection.normal);
}

/** Tells whether a surface with this `normal` is seen squarely enough to be read and edited. */
export function isClearlyVisible(projection: Projection, normal: Point3): boolean {
  return dot3(projection.normal, normal) >= MIN_VIEW_COSINE;
}

/** Returns the position of `point` in the viewport, in pixels from its top left corner. */
export function projectPoint(projection: Projection, point: Point3): Point2 {
  const offset = subtract3(point, projection.eye);
  const scale = projection.focalLength / Math.max(MIN_DEPTH_M, -dot3(offset, projection.normal));
  return {
    x: projection.viewport.width / 2 + dot3(offset, projection.xAxis) * scale,
    y: projection.viewport.height / 2 - dot3(offset, projection.yAxis) * scale,
  };
}

/** Returns the vertices of the faces and their feet on the ground. */
export function listExtentPoints(models: readonly FaceModel[]): Point3[] {
  return models.flatMap((model) => model.worldOutline.flatMap((top) => [top, { ...top, z: 0 }]));
}

/** Centres `points`, which must not be empty, so that they cover `fillRatio` of the viewport. */
export function fitCamera(
  points: readonly Point3[],
  angles: CameraAngles,
  viewport: Size,
  fillRatio: number,
): Camera {
  const { width, height } = getBounds(points);
  let camera = { ...angles, target: getCenter3(points), spanM: 2 * Math.max(width, height, 10) };
  // Perspective makes the projected size non-linear in the span, so the fit is refined.
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration += 1) {
    const projection = createProjection(camera, viewport);
    const bounds = getBounds(points.map((point) => projectPoint(projection, point)));
    const center = getRectangleCenter(bounds);
    const metresPerPixel = camera.spanM / viewport.height;
    const right = (center.x - viewport.width / 2) * metresPerPixel;
    const up = (viewport.height / 2 - center.y) * metresPerPixel;
    const coverage = Math.max(bounds.width / viewport.width, bounds.height / viewport.height);
    camera = {
      ...camera,
      target: add3(add3(camera.target, projection.xAxis, right), projection.yAxis, up),
      spanM: Math.max(1, (camera.spanM * coverage) / fillRatio),
    };
  }
  return camera;
}
