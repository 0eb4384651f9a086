import type { AreaRules } from './types';

export const accountsRules: AreaRules = {};
