import type { Organisation, Project, RoofFace, ShadeZone } from '@/api/generated/schema';
import { getFaceFrame } from '@/domain/roof/faceFrame';
import { createPresetFaces } from '@/domain/roof/presets';
import { assembleRoof, evaluateRoof } from '@/domain/roof/roofModel';
import {
  buildProposalFields,
  buildSimulationFields,
  computeStudy,
  getSimulationInputs,
} from '@/domain/solar';

import type { DevAccount } from '../stack/DevAccount';
import { bundledReferenceData } from '../testing/bundledReferenceData';
import type { DemoRoof } from './demoProjects';

const FIXED_COST = 2400;
const COST_PER_PANEL = 470;
const DISCOUNT_PER_VERSION = 300;

async function createFaces(
  account: DevAccount,
  projectId: string,
  roof: DemoRoof,
  panelWp: number,
) {
  const faces: RoofFace[] = [];
  for (const [sortIndex, geometry] of createPresetFaces(roof).entries()) {
    const face = await account.createRecord('roofFace', { ...geometry, projectId, sortIndex });
    const capacity = evaluateRoof(assembleRoof([face], []), panelWp)[0]?.capacity ?? 0;
    const panelCount = Math.min(roof.panelCounts[sortIndex] ?? 0, capacity);
    faces.push(await account.updateRecord('roofFace', face.id, { panelCount }));
  }
  return faces;
}

/** The shadow of a tree on the lower left corner of the face. */
function createShadeZone(account: DevAccount, face: RoofFace, lossPct: number) {
  const { outline } = getFaceFrame(face);
  const width = Math.max(...outline.map(({ x }) => x)) / 3;
  const height = Math.max(...outline.map(({ y }) => y)) * 0.7;
  const vertices = [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width * 0.7, y: height * 0.7 },
    { x: 0, y: height },
  ];
  return account.createRecord('shadeZone', {
    roofFaceId: face.id,
    name: 'Chêne',
    vertices,
    lossPct,
  });
}

export async function seedSolar(
  account: DevAccount,
  organisation: Organisation,
  project: Project,
  roof: DemoRoof,
): Promise<void> {
  const { shadeLossPct, consumptionKWh, proposalCount = 0 } = roof;
  const faces = await createFaces(account, project.id, roof, organisation.panelWp);
  const shadeZones: ShadeZone[] = [];
  if (faces[0] && shadeLossPct)
    shadeZones.push(await createShadeZone(account, faces[0], shadeLossPct));
  if (!consumptionKWh) return;

  const panelCount = faces.reduce((total, face) => total + face.panelCount, 0);
  for (let versionIndex = 0; versionIndex < Math.max(proposalCount, 1); versionIndex += 1) {
    const systemCost = String(
      FIXED_COST + COST_PER_PANEL * panelCount - DISCOUNT_PER_VERSION * versionIndex,
    );
    const inputs = { ...getSimulationInputs(organisation, undefined), consumptionKWh, systemCost };
    const study = computeStudy(bundledReferenceData.solar, { project, faces, shadeZones }, inputs);
    if (study.status !== 'ready') throw new Error(`the study of ${project.clientName} is blocked`);
    await account.createRecord('simulation', buildSimulationFields(study), project.id);
    if (proposalCount > 0)
      await account.createRecord('proposal', { ...buildProposalFields(study) });
  }
}
