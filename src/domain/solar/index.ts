export { computeFaceYield, type SystemSettings } from './faceYield';
export { ROI_YEAR_COUNT, type InvestmentReturn } from './finance';
export { computeInputsHash } from './inputsHash';
export {
  applySolarOverrides,
  listSolarTableRows,
  SOLAR_VALUE_RANGES,
  validateSolarRowValues,
} from './overrides';
export type { SolarTableName, SolarTableRow } from './overrides';
export { buildProposalFields } from './proposalFields';
export { getProposalFileName, sortProposals } from './proposalVersions';
export { getDaytimeShareSource, type SelfConsumption } from './selfConsumption';
export { sumValues } from './series';
export { buildSimulationFields } from './simulationFields';
export { findSolarSite, type SolarSite } from './site';
export { computeRoofStudy, computeStudy, countUnplacedPanels, getSimulationInputs } from './study';
export type { BlockedReason, ReadyStudy, SimulationInputs, Study, StudyRecords } from './study';
