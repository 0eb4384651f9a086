import { listEdges, type Edge } from './polygon';
import type { FaceModel } from './roofModel';
import type { Point3 } from './types';

const JOINT_TOLERANCE_M = 0.03;

function isSamePoint(a: Point3, b: Point3): boolean {
  return (
    Math.abs(a.x - b.x) < JOINT_TOLERANCE_M &&
    Math.abs(a.y - b.y) < JOINT_TOLERANCE_M &&
    Math.abs(a.z - b.z) < JOINT_TOLERANCE_M
  );
}

function hasVertex(model: FaceModel, point: Point3): boolean {
  return model.worldOutline.some((vertex) => isSamePoint(vertex, point));
}

function hasEdge(model: FaceModel, [start, end]: Edge<Point3>): boolean {
  return hasVertex(model, start) && hasVertex(model, end);
}

/** Tells whether `edge` of `model` is a ridge, a hip or a valley that another face shares. */
export function isJoint(edge: Edge<Point3>, model: FaceModel, models: readonly FaceModel[]) {
  return models.some((other) => other !== model && hasEdge(other, edge));
}

/** Groups the faces that share edges, directly or through other faces. */
export function listBuildings(models: readonly FaceModel[]): FaceModel[][] {
  const remaining = new Set(models);
  const buildings: FaceModel[][] = [];
  for (const first of remaining) {
    const members = new Set([first]);
    for (const member of members) {
      remaining.delete(member);
      const edges = listEdges(member.worldOutline);
      for (const other of remaining) {
        if (edges.some((edge) => hasEdge(other, edge))) members.add(other);
      }
    }
    buildings.push(models.filter((model) => members.has(model)));
  }
  return buildings;
}
