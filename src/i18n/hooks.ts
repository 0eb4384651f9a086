import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter, type Language } from '@/domain/format';

import { errorTranslations } from './errorCodes';
import { applyFrenchSpacing } from './frenchTypography';

const FORMATTERS = { fr: createFormatter('fr'), en: createFormatter('en') };

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'fr' ? 'fr' : 'en';
}

export function useFormat(): Formatter {
  return FORMATTERS[useLanguage()];
}

function getErrorCode(error: unknown): string {
  if (typeof error === 'string') return error;
  return error && typeof error === 'object' && 'code' in error ? String(error.code) : '';
}

/** Returns a function that translates an error code, or an error that has a `code`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return useCallback(
    (error) => {
      const message = errorTranslations[getErrorCode(error)]?.[language] ?? t('errors.unknown');
      return language === 'fr' ? applyFrenchSpacing(message) : message;
    },
    [language, t],
  );
}
