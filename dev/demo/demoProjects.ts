import type { GrantStatus, IncomeBracket, ProjectStatus } from '@/api/generated/schema';
import type { PresetShape } from '@/domain/roof/presets';

import type { DemoWorksName } from './demoWorks';

export type DemoBatchName = 'paid' | 'validated' | 'exported' | 'closed' | 'open';

export interface DemoOperation {
  works: DemoWorksName;
  signedDaysAgo: number;
  /** A batch's name puts the operation in that batch. */
  stage: 'awaitingWorks' | 'completed' | 'filed' | DemoBatchName;
  isRejected?: boolean;
  grant?: GrantStatus;
}

export interface DemoRoof {
  shape: PresetShape;
  lengthM: number;
  widthM: number;
  tilt: number;
  azimuth: number;
  /** By face, in the order of the preset. Limited to what fits. */
  panelCounts: number[];
  shadeLossPct?: number;
  /** With a consumption, the project gets a simulation and `proposalCount` proposals. */
  consumptionKWh?: number;
  proposalCount?: number;
}

export interface DemoProject {
  client: [firstName: string, lastName: string];
  location: [address: string, postcode: string, city: string];
  household: [size: number, bracket: IncomeBracket];
  status: ProjectStatus;
  roof?: DemoRoof;
  operations?: DemoOperation[];
}

// Every household is fictional. The list runs from the oldest project to the newest.
// prettier-ignore
export const DEMO_PROJECTS: DemoProject[] = [
  { client: ['Odile', 'Chabert'], location: ['8 chemin des Vignes', '69220', 'Belleville-en-Beaujolais'], household: [2, 'very_modest'], status: 'closed',
    operations: [{ works: 'heatPump', signedDaysAgo: 250, stage: 'paid', grant: 'paid' }] },
  { client: ['Marc', 'Vasseur'], location: ['41 rue de la Barre', '59130', 'Lambersart'], household: [4, 'intermediate'], status: 'closed',
    roof: { shape: 'gable', lengthM: 10, widthM: 8, tilt: 45, azimuth: 20, panelCounts: [12], consumptionKWh: 6100, proposalCount: 1 },
    operations: [{ works: 'heatPump', signedDaysAgo: 236, stage: 'paid', grant: 'paid' }] },
  { client: ['Yann', 'Le Goff'], location: ['3 venelle du Port', '29900', 'Concarneau'], household: [3, 'modest'], status: 'closed',
    operations: [{ works: 'pelletBoiler', signedDaysAgo: 221, stage: 'paid' }, { works: 'waterHeater', signedDaysAgo: 221, stage: 'paid' }] },
  { client: ['Hélène', 'Girardot'], location: ['17 rue des Clos', '21200', 'Beaune'], household: [2, 'high'], status: 'works_done',
    roof: { shape: 'hip', lengthM: 15, widthM: 10, tilt: 35, azimuth: -15, panelCounts: [14], consumptionKWh: 9200, proposalCount: 2 },
    operations: [{ works: 'geothermalPump', signedDaysAgo: 190, stage: 'validated' }] },
  { client: ['Karim', 'Benali'], location: ['26 avenue des Tilleuls', '38130', 'Échirolles'], household: [5, 'very_modest'], status: 'works_done',
    operations: [{ works: 'heatPump', signedDaysAgo: 178, stage: 'validated', grant: 'granted' }] },
  { client: ['Sylvie', 'Marchand'], location: ['5 impasse du Lavoir', '37400', 'Amboise'], household: [1, 'modest'], status: 'works_done',
    operations: [{ works: 'airHeatPump', signedDaysAgo: 171, stage: 'validated', isRejected: true }] },
  { client: ['Pascal', 'Etcheverry'], location: ['112 route d’Ascain', '64500', 'Saint-Jean-de-Luz'], household: [2, 'intermediate'], status: 'works_done',
    roof: { shape: 'gable', lengthM: 13, widthM: 11, tilt: 22, azimuth: -80, panelCounts: [10, 10], consumptionKWh: 7400, proposalCount: 1 },
    operations: [{ works: 'heatPump', signedDaysAgo: 128, stage: 'exported' }] },
  { client: ['Nadia', 'Roussel'], location: ['9 rue du Moulin', '67210', 'Obernai'], household: [4, 'very_modest'], status: 'works_done',
    operations: [{ works: 'pelletBoiler', signedDaysAgo: 120, stage: 'exported' }, { works: 'attic', signedDaysAgo: 96, stage: 'filed' }] },
  { client: ['Thierry', 'Delmas'], location: ['64 chemin de Lapujade', '31200', 'Toulouse'], household: [3, 'high'], status: 'works_done',
    roof: { shape: 'hip', lengthM: 16, widthM: 11, tilt: 20, azimuth: 10, panelCounts: [15], consumptionKWh: 11000, proposalCount: 1 },
    operations: [{ works: 'airHeatPump', signedDaysAgo: 104, stage: 'closed' }, { works: 'waterHeater', signedDaysAgo: 104, stage: 'closed' }] },
  { client: ['Josiane', 'Perrin'], location: ['2 place de la Fontaine', '01000', 'Bourg-en-Bresse'], household: [1, 'very_modest'], status: 'works_done',
    operations: [{ works: 'heatPump', signedDaysAgo: 92, stage: 'closed', grant: 'granted' }] },
  { client: ['Luc', 'Fontaine'], location: ['30 rue des Acacias', '78120', 'Rambouillet'], household: [4, 'modest'], status: 'works_done',
    roof: { shape: 'gable', lengthM: 11, widthM: 8, tilt: 40, azimuth: 35, panelCounts: [8], shadeLossPct: 30, consumptionKWh: 5200, proposalCount: 1 },
    operations: [{ works: 'heatPump', signedDaysAgo: 74, stage: 'open', grant: 'submitted' }] },
  { client: ['Martine', 'Aubry'], location: ['14 rue du Faubourg', '54700', 'Pont-à-Mousson'], household: [2, 'very_modest'], status: 'works_done',
    operations: [{ works: 'heatPump', signedDaysAgo: 66, stage: 'open', grant: 'submitted' }] },
  { client: ['Étienne', 'Lefèvre-Müller'], location: ['7 allée des Bouleaux', '68000', 'Colmar'], household: [3, 'intermediate'], status: 'works_done',
    operations: [{ works: 'walls', signedDaysAgo: 345, stage: 'completed' }] },
  { client: ['Paul', 'Santoni'], location: ['21 route des Sanguinaires', '20000', 'Ajaccio'], household: [2, 'intermediate'], status: 'works_done',
    roof: { shape: 'flat', lengthM: 12, widthM: 9, tilt: 0, azimuth: 0, panelCounts: [16], consumptionKWh: 8300, proposalCount: 1 },
    operations: [{ works: 'airHeatPump', signedDaysAgo: 58, stage: 'filed' }] },
  { client: ['Anne', 'Guérin'], location: ['53 rue de la Gaudinière', '44300', 'Nantes'], household: [4, 'modest'], status: 'works_done',
    operations: [{ works: 'heatPump', signedDaysAgo: 52, stage: 'completed', grant: 'submitted' }, { works: 'attic', signedDaysAgo: 52, stage: 'completed' }] },
  { client: ['Bruno', 'Chassagne'], location: ['11 route du Puy', '63170', 'Aubière'], household: [2, 'very_modest'], status: 'works_done',
    roof: { shape: 'monoPitch', lengthM: 12, widthM: 6, tilt: 18, azimuth: -25, panelCounts: [12] },
    operations: [{ works: 'pelletBoiler', signedDaysAgo: 45, stage: 'completed' }] },
  { client: ['Inès', 'Carvalho'], location: ['88 avenue du Médoc', '33320', 'Eysines'], household: [3, 'intermediate'], status: 'signed',
    roof: { shape: 'hip', lengthM: 14, widthM: 9, tilt: 25, azimuth: 30, panelCounts: [9], consumptionKWh: 5800, proposalCount: 2 },
    operations: [{ works: 'waterHeater', signedDaysAgo: 19, stage: 'awaitingWorks' }] },
  { client: ['Gilles', 'Morvan'], location: ['6 rue des Ajoncs', '56000', 'Vannes'], household: [2, 'modest'], status: 'signed',
    operations: [{ works: 'thinRoofSlope', signedDaysAgo: 38, stage: 'completed' }] },
  { client: ['Aurélie', 'Bastide'], location: ['140 chemin des Oliviers', '13100', 'Aix-en-Provence'], household: [4, 'high'], status: 'signed',
    roof: { shape: 'gable', lengthM: 16, widthM: 10, tilt: 20, azimuth: -10, panelCounts: [22], consumptionKWh: 13500, proposalCount: 1 } },
  { client: ['Denis', 'Lemoine'], location: ['19 rue des Pommiers', '14400', 'Bayeux'], household: [2, 'very_modest'], status: 'signed',
    operations: [{ works: 'heatPump', signedDaysAgo: 9, stage: 'awaitingWorks', grant: 'draft' }] },
  { client: ['Maëlle', 'Payet'], location: ['4 rue des Flamboyants', '97410', 'Saint-Pierre'], household: [3, 'modest'], status: 'lead' },
  { client: ['Olivier', 'Dumont'], location: ['27 route du Semnoz', '74000', 'Annecy'], household: [5, 'high'], status: 'study',
    roof: { shape: 'gable', lengthM: 13, widthM: 10, tilt: 38, azimuth: 45, panelCounts: [15], shadeLossPct: 45, consumptionKWh: 10400, proposalCount: 1 } },
  { client: ['Fatou', 'Diallo'], location: ['35 rue des Cerisiers', '45160', 'Olivet'], household: [4, 'intermediate'], status: 'lead' },
  { client: ['Julien', 'Fabre'], location: ['72 avenue de la Mer', '34970', 'Lattes'], household: [3, 'intermediate'], status: 'study',
    roof: { shape: 'hip', lengthM: 17, widthM: 10, tilt: 24, azimuth: -30, panelCounts: [16], consumptionKWh: 7900 } },
  { client: ['Claire', 'Durand'], location: ['18 rue des Dahlias', '69003', 'Lyon'], household: [4, 'very_modest'], status: 'signed',
    roof: { shape: 'gable', lengthM: 12, widthM: 9, tilt: 30, azimuth: -10, panelCounts: [15], consumptionKWh: 9600, proposalCount: 2 },
    operations: [{ works: 'heatPump', signedDaysAgo: 41, stage: 'completed', grant: 'submitted' }] },
];
