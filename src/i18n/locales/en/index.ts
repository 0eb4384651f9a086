import { audit } from './audit';
import { auditRecords } from './auditRecords';
import { backup } from './backup';
import { batches } from './batches';
import { common } from './common';
import { contractors } from './contractors';
import { grants } from './grants';
import { obligatedParties } from './obligatedParties';
import { operations } from './operations';
import { payments } from './payments';
import { pipeline } from './pipeline';
import { projects } from './projects';
import { proposal } from './proposal';
import { roofDesigner } from './roofDesigner';
import { settings } from './settings';
import { sheetLibrary } from './sheetLibrary';
import { signIn } from './signIn';
import { simulation } from './simulation';
import { solar } from './solar';
import { sync } from './sync';

export const en = {
  audit,
  auditRecords,
  backup,
  batches,
  common,
  contractors,
  grants,
  obligatedParties,
  operations,
  payments,
  pipeline,
  projects,
  proposal,
  roofDesigner,
  settings,
  sheetLibrary,
  signIn,
  simulation,
  solar,
  sync,
};
