import type { AreaRules } from './types';

export const solarRules: AreaRules = {};
