export type { Language } from '@/domain/format';

export * from './hooks';
export * from './i18n';
export * from './LanguageProvider';
