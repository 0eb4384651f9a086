import type { AreaRules } from './types';

export const batchesRules: AreaRules = {};
