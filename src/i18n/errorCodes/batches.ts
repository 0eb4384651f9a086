import type { ErrorTranslations } from './types';

export const batchesErrors: ErrorTranslations = {};
