import type {
  LoadCurveSummary,
  Organisation,
  Project,
  Simulation,
  SolarReferenceData,
} from '@/api/generated/schema';

import { assembleRoof, evaluateRoof, type FaceModel } from '../roof/roofModel';
import type { FaceFields, Roof, ZoneFields } from '../roof/types';
import { isValidTilt, type FaceYieldInput, type SystemSettings } from './faceYield';
import {
  computeInvestmentReturn,
  computeSavings,
  type InvestmentReturn,
  type Savings,
  type Tariffs,
} from './finance';
import { computeProduction, type Production } from './production';
import { computeSelfConsumption, type SelfConsumption } from './selfConsumption';
import { sumValues } from './series';
import { findSolarSite } from './site';

export interface SimulationInputs extends SystemSettings, Tariffs {
  consumptionKWh: number | null;
  /** The share that the user typed, or null to take it from the hourly model. */
  manualSharePct: number | null;
  loadCurve: LoadCurveSummary | null;
  systemCost: string | null;
}

export interface StudyRecords {
  project: Pick<
    Project,
    'id' | 'departement' | 'clientName' | 'clientFirstName' | 'address' | 'postcode' | 'city'
  >;
  faces: readonly FaceFields[];
  shadeZones: readonly ZoneFields[];
}

export type BlockedReason = 'no_yield_table' | 'no_panels' | 'invalid_tilt';

/** Each later result is null until its inputs are present: the consumption, then the cost. */
export interface ReadyStudy {
  status: 'ready';
  project: StudyRecords['project'];
  inputs: SimulationInputs;
  referenceYield: number;
  production: Production<FaceYieldInput & { model: FaceModel }>;
  selfConsumption: SelfConsumption | null;
  savings: Savings | null;
  investmentReturn: InvestmentReturn | null;
}

export type Study = ReadyStudy | { status: 'blocked'; reason: BlockedReason };

/** Returns the saved inputs of a project, or else the organisation's defaults. */
export function getSimulationInputs(
  organisation: Pick<Organisation, keyof SystemSettings | keyof Tariffs>,
  simulation: Simulation | undefined,
): SimulationInputs {
  const { panelWp, systemLossPct, buyPrice, sellPrice } = simulation ?? organisation;
  return {
    panelWp,
    systemLossPct,
    buyPrice,
    sellPrice,
    consumptionKWh: simulation?.consumptionKWh ?? null,
    manualSharePct: simulation?.daytimeShareSource === 'manual' ? simulation.daytimeSharePct : null,
    loadCurve: simulation?.loadCurve ?? null,
    systemCost: simulation?.systemCost ?? null,
  };
}

/** Computes everything that the Simulation screen and the proposal show. */
export function computeStudy(
  solar: SolarReferenceData,
  { project, faces, shadeZones }: StudyRecords,
  inputs: SimulationInputs,
): Study {
  return computeRoofStudy(solar, project, assembleRoof(faces, shadeZones), inputs);
}

/** Like `computeStudy`. Called again with the same `roof`, it reuses the shade and panel layout. */
export function computeRoofStudy(
  solar: SolarReferenceData,
  project: StudyRecords['project'],
  roof: Roof,
  inputs: SimulationInputs,
): Study {
  const site = findSolarSite(solar, project.departement);
  if (!site) return { status: 'blocked', reason: 'no_yield_table' };
  if (!roof.some((face) => face.panelCount > 0)) return { status: 'blocked', reason: 'no_panels' };
  if (!roof.every((face) => isValidTilt(face.tilt))) {
    return { status: 'blocked', reason: 'invalid_tilt' };
  }

  const faceInputs = evaluateRoof(roof, inputs.panelWp).map((model) => {
    const { tilt, azimuth, panelCount } = model.face;
    return { tilt, azimuth, panelCount, shadeLossPct: model.shadeLossPct, model };
  });
  const production = computeProduction(site, faceInputs, inputs);

  const { consumptionKWh, systemCost } = inputs;
  const selfConsumption =
    consumptionKWh === null
      ? null
      : computeSelfConsumption(site, production, { ...inputs, consumptionKWh });
  const savings = selfConsumption && computeSavings(selfConsumption, inputs);
  const investmentReturn =
    savings && systemCost !== null
      ? computeInvestmentReturn(savings.annualSavings, systemCost)
      : null;

  return {
    status: 'ready',
    project,
    inputs,
    referenceYield: site.referenceYield,
    production,
    selfConsumption,
    savings,
    investmentReturn,
  };
}

/** Counts the panels that are part of the production but have no room on their face. */
export function countUnplacedPanels({ production }: ReadyStudy): number {
  return sumValues(production.faces.map((face) => face.panelCount - face.model.panels.length));
}
