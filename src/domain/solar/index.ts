export { computeFaceYield, getOrientationFactor } from './faceYield';
export type { FaceYield, FaceYieldInput, SystemSettings } from './faceYield';
export {
  applySolarOverrides,
  listSolarTableRows,
  SOLAR_VALUE_RANGES,
  validateSolarRowValues,
} from './overrides';
export type { SolarRowError, SolarTableName, SolarTableRow } from './overrides';
export { findSolarSite } from './site';
export type { SolarSite } from './site';
export { computeInputsHash } from './inputsHash';
export { buildProposalFields } from './proposalFields';
export { buildSimulationFields } from './simulationFields';
export { computeRoofStudy, computeStudy, countUnplacedPanels, getSimulationInputs } from './study';
export type { BlockedReason, ReadyStudy, SimulationInputs, Study, StudyRecords } from './study';
export { ROI_YEAR_COUNT, type InvestmentReturn } from './finance';
export { getDaytimeShareSource, type SelfConsumption } from './selfConsumption';
export { sumValues } from './series';
export { getProposalFileName, sortProposals } from './proposalVersions';
