export const MAX_VERTEX_COUNT = 64;
export const MAX_FACE_COUNT = 50;
export const MAX_ZONE_COUNT = 200;
export const MAX_PANEL_COUNT = 1000;
export const MIN_EDGE_LENGTH_M = 0.1;
export const MAX_EDGE_LENGTH_M = 200;
export const MAX_COORDINATE_M = 1000;

/** A slope that must span a given width grows without bound as its tilt nears 90°. */
export const MAX_BUILDING_TILT = 70;
export const MIN_BUILDING_TILT = 3;
