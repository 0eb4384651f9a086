import { createProjection, type Camera } from './camera';
import { getAxes } from './faceFrame';
import type { Point2, Size } from './types';
import { add3, clamp, interpolate3, normalizeAngle, toRadians } from './vector';

const DEGREES_PER_DP = 0.35;
const MIN_ELEVATION = 5;
const MAX_ELEVATION = 85;
const MIN_SPAN_M = 3;
const MAX_SPAN_M = 600;
/** Bounds the speed of a pan when the ground is seen at a grazing angle. */
const MIN_GROUND_FORESHORTENING = 0.35;

/** Turns the scene with a finger that moved by `offset` dp. */
export function orbitCamera(camera: Camera, offset: Point2): Camera {
  return {
    ...camera,
    heading: normalizeAngle(camera.heading + offset.x * DEGREES_PER_DP),
    elevation: clamp(camera.elevation + offset.y * DEGREES_PER_DP, MIN_ELEVATION, MAX_ELEVATION),
  };
}

/** Slides the scene along the ground with a finger that moved by `offset` dp. */
export function panCamera(camera: Camera, offset: Point2, viewport: Size): Camera {
  const { xAxis, yAxis } = getAxes(0, camera.heading);
  const metresPerDp = camera.spanM / viewport.height;
  const foreshortening = Math.max(MIN_GROUND_FORESHORTENING, Math.sin(toRadians(camera.elevation)));
  const sideways = add3(camera.target, xAxis, -offset.x * metresPerDp);
  return { ...camera, target: add3(sideways, yAxis, (offset.y * metresPerDp) / foreshortening) };
}

/** Magnifies by `scale` and keeps what is under `focus` in position. */
export function zoomCamera(camera: Camera, scale: number, focus: Point2, viewport: Size): Camera {
  const spanM = clamp(camera.spanM / scale, MIN_SPAN_M, MAX_SPAN_M);
  const { xAxis, yAxis } = createProjection(camera, viewport);
  const metresPerDp = (camera.spanM - spanM) / viewport.height;
  const sideways = add3(camera.target, xAxis, (focus.x - viewport.width / 2) * metresPerDp);
  const target = add3(sideways, yAxis, (viewport.height / 2 - focus.y) * metresPerDp);
  return { ...camera, spanM, target };
}

export function interpolateCamera(from: Camera, to: Camera, ratio: number): Camera {
  const mix = (start: number, end: number) => start + (end - start) * ratio;
  return {
    target: interpolate3(from.target, to.target, ratio),
    heading: normalizeAngle(from.heading + normalizeAngle(to.heading - from.heading) * ratio),
    elevation: mix(from.elevation, to.elevation),
    spanM: mix(from.spanM, to.spanM),
    fieldOfView: mix(from.fieldOfView, to.fieldOfView),
  };
}
