import { createPresetFaces, type Preset } from '@/domain/roof/presets';

import type { DevAccount } from '../../dev/stack/DevAccount';

const DEFAULT_PRESET: Preset = { shape: 'gable', lengthM: 12, widthM: 9, tilt: 30, azimuth: 0 };

/** Creates a building with `panelCount` panels on its main face, and returns its faces. */
export async function createRoof(
  account: DevAccount,
  projectId: string,
  { panelCount = 10, ...preset }: Partial<Preset> & { panelCount?: number } = {},
) {
  const firstSortIndex = (await account.listRecords('roofFace')).length;
  const faces = [];
  for (const [index, geometry] of createPresetFaces({ ...DEFAULT_PRESET, ...preset }).entries()) {
    const fields = {
      projectId,
      sortIndex: firstSortIndex + index,
      panelCount: index === 0 ? panelCount : 0,
    };
    faces.push(await account.createRecord('roofFace', { ...geometry, ...fields }));
  }
  return faces;
}
