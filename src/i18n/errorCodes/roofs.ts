import type { ErrorTranslations } from './types';

export const roofsErrors: ErrorTranslations = {};
