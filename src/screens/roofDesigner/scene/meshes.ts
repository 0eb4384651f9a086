import {
  BoxGeometry,
  BufferGeometry,
  Color,
  Float32BufferAttribute,
  InstancedMesh,
  Matrix4,
  Mesh,
  ShapeUtils,
  Vector2,
  type Material,
} from 'three';

import { toWorld, type Plane } from '@/domain/roof/faceFrame';
import { getCyclic, getRectangleCenter } from '@/domain/roof/polygon';
import type { Point2, Rectangle } from '@/domain/roof/types';

export interface Surface {
  plane: Plane;
  outline: readonly Point2[];
  color: string;
  opacity?: number;
  /** The coordinates that the pattern of the material reads. Defaults to those of the plane. */
  getUv?(point: Point2): Point2;
}

/** A rectangle of `plane`, extruded along its normal from `bottom` to `top`. */
export interface Box extends Rectangle {
  plane: Plane;
  bottom: number;
  top: number;
  color?: string;
}

const parsedColors = new Map<string, Color>();

function getColor(color: string): Color {
  const parsed = parsedColors.get(color) ?? new Color(color);
  parsedColors.set(color, parsed);
  return parsed;
}

export function createSurfaceMesh(surfaces: readonly Surface[], material: Material): Mesh {
  const positions: number[] = [];
  const normals: number[] = [];
  const colors: number[] = [];
  const uvs: number[] = [];
  for (const { plane, outline, color, opacity = 1, getUv } of surfaces) {
    const { r, g, b } = getColor(color);
    const contour = outline.map(({ x, y }) => new Vector2(x, y));
    for (const index of ShapeUtils.triangulateShape(contour, []).flat()) {
      const point = getCyclic(outline, index);
      const { x, y, z } = toWorld(plane, point);
      positions.push(x, y, z);
      normals.push(plane.normal.x, plane.normal.y, plane.normal.z);
      colors.push(r, g, b, opacity);
      const uv = getUv?.(point) ?? point;
      uvs.push(uv.x, uv.y);
    }
  }
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setAttribute('color', new Float32BufferAttribute(colors, 4))
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2));
  return new Mesh(geometry, material);
}

function writeBoxMatrix(matrix: Matrix4, box: Box): Matrix4 {
  const { xAxis, yAxis, normal } = box.plane;
  const { width, height } = box;
  const depth = box.top - box.bottom;
  const center = toWorld(box.plane, getRectangleCenter(box), box.bottom + depth / 2);
  // prettier-ignore
  return matrix.set(
    xAxis.x * width, yAxis.x * height, normal.x * depth, center.x,
    xAxis.y * width, yAxis.y * height, normal.y * depth, center.y,
    xAxis.z * width, yAxis.z * height, normal.z * depth, center.z,
    0, 0, 0, 1,
  );
}

/** Draws all of `boxes` in one call, as instances of `cube`. */
export function createBoxMesh(boxes: readonly Box[], cube: BoxGeometry, material: Material): Mesh {
  const mesh = new InstancedMesh(cube, material, boxes.length);
  const matrix = new Matrix4();
  boxes.forEach((box, index) => {
    mesh.setMatrixAt(index, writeBoxMatrix(matrix, box));
    if (box.color) mesh.setColorAt(index, getColor(box.color));
  });
  return mesh;
}
