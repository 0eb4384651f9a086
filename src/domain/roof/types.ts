import type { components } from '@/api/generated/schema';

type Schemas = components['schemas'];

export type Point2 = Schemas['Point2'];
export type Point3 = Schemas['Point3'];
export type PanelOrientation = Schemas['PanelOrientation'];

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the corner with the lowest coordinates. */
export interface Rectangle extends Point2, Size {}

/** The fields of a RoofFace record that give its shape and position. */
export type FaceGeometry = Pick<Schemas['RoofFace'], 'vertices' | 'tilt' | 'azimuth'>;

export type FaceFields = FaceGeometry &
  Pick<
    Schemas['RoofFace'],
    'id' | 'name' | 'sortIndex' | 'panelCount' | 'panelOrientation' | 'setbackM'
  >;

/** `vertices` are in the coordinates of the face (see `FaceFrame`). */
export type Zone = Pick<Schemas['ShadeZone'], 'id' | 'name' | 'vertices' | 'lossPct'>;

export type ZoneFields = Zone & Pick<Schemas['ShadeZone'], 'roofFaceId'>;

export interface Face extends FaceFields {
  zones: Zone[];
}

/** The faces of one project, in display order. Edits return a new array and share the rest. */
export type Roof = readonly Face[];
