import type { ErrorTranslations } from './types';

export const ceeErrors: ErrorTranslations = {};
