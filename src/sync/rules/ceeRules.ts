import type { AreaRules } from './types';

export const ceeRules: AreaRules = {};
