import type { ErrorTranslations } from './types';

export const accountsErrors: ErrorTranslations = {};
