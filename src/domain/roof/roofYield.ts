import { computeFaceYield, type SolarSite, type SystemSettings } from '@/domain/solar';

import { getAxes } from './faceFrame';
import { DEFAULT_TILT } from './presets';
import type { FaceModel } from './roofModel';
import type { Roof } from './types';
import { dot3 } from './vector';

const REFERENCE_NORMAL = getAxes(DEFAULT_TILT, 0).normal;

/** `site` is null where there is no yield table. */
export interface YieldSettings extends SystemSettings {
  site: SolarSite | null;
}

export interface RoofTotals {
  panelCount: number;
  capacity: number;
  /** The panels that are counted but do not fit on their face. */
  excessCount: number;
  kWp: number;
  annualKWh: number | null;
}

/** Returns the kWh a year that one kWp produces on a face, after shade and system losses. */
export function getSpecificYield({ face, shadeLossPct }: FaceModel, settings: YieldSettings) {
  if (!settings.site) return null;
  const input = { tilt: face.tilt, azimuth: face.azimuth, panelCount: 1, shadeLossPct };
  const { annualKWh, kWp } = computeFaceYield(settings.site, input, settings);
  return annualKWh / kWp;
}

/** The range of the yield colours, in kWh per kWp: from half of the site's reference to all of it. */
export function getYieldScale({ site, systemLossPct }: YieldSettings) {
  const maximum = (site?.referenceYield ?? 0) * (1 - systemLossPct / 100);
  return { minimum: maximum / 2, maximum };
}

/** Returns the position of a face on the yield scale: 0 at its minimum and 1 at its maximum. */
export function getRelativeYield(model: FaceModel, settings: YieldSettings): number {
  const { minimum, maximum } = getYieldScale(settings);
  return ((getSpecificYield(model, settings) ?? 0) - minimum) / (maximum - minimum || 1);
}

export function computeTotals(models: readonly FaceModel[], settings: YieldSettings): RoofTotals {
  const { site } = settings;
  const sumFaces = (getValue: (model: FaceModel) => number) =>
    models.reduce((sum, model) => sum + getValue(model), 0);
  const panelCount = sumFaces((model) => model.face.panelCount);
  return {
    panelCount,
    capacity: sumFaces((model) => model.capacity),
    excessCount: sumFaces(({ face, capacity }) => Math.max(0, face.panelCount - capacity)),
    kWp: (panelCount * settings.panelWp) / 1000,
    annualKWh:
      site &&
      sumFaces(
        ({ face, shadeLossPct }) =>
          computeFaceYield(site, { ...face, shadeLossPct }, settings).annualKWh,
      ),
  };
}

/** Without a yield table, faces rank by how nearly they match a south-facing slope. */
function getFaceScore(model: FaceModel, settings: YieldSettings): number {
  const alignment = (1 + dot3(model.frame.normal, REFERENCE_NORMAL)) / 2;
  return getSpecificYield(model, settings) ?? alignment * (1 - model.shadeLossPct / 100);
}

/** Rounds down, because a tariff or a grid contract caps the power: 9 kWp must not become 9.2. */
export function countPanelsForPower(targetKWp: number, panelWp: number): number {
  return Math.floor(Math.round(targetKWp * 1000) / panelWp);
}

/** Replaces every panel count, so that up to `panelCount` panels fill the best faces first. */
export function distributePanels(
  models: readonly FaceModel[],
  panelCount: number,
  settings: YieldSettings,
): Roof {
  const rankedModels = [...models].sort(
    (a, b) => getFaceScore(b, settings) - getFaceScore(a, settings),
  );
  const countByModel = new Map<FaceModel, number>();
  let remainingCount = panelCount;
  for (const model of rankedModels) {
    const count = Math.min(model.capacity, remainingCount);
    countByModel.set(model, count);
    remainingCount -= count;
  }
  return models.map((model) => ({ ...model.face, panelCount: countByModel.get(model) ?? 0 }));
}
