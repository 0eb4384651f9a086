import { accountsErrors } from './accounts';
import { batchesErrors } from './batches';
import { ceeErrors } from './cee';
import { commonErrors } from './common';
import { roofsErrors } from './roofs';
import { simulationsErrors } from './simulations';
import { syncErrors } from './sync';
import type { ErrorTranslations } from './types';

export const errorTranslations: ErrorTranslations = {
  ...commonErrors,
  ...syncErrors,
  ...accountsErrors,
  ...ceeErrors,
  ...roofsErrors,
  ...simulationsErrors,
  ...batchesErrors,
};
