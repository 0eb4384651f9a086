import type { Language } from '@/domain/format';

/** Messages for users, by error code or field error code. */
export type ErrorTranslations = Record<string, Record<Language, string>>;
