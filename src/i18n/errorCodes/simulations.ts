import type { ErrorTranslations } from './types';

export const simulationsErrors: ErrorTranslations = {};
