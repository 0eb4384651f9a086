import { useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@/domain/format';
import { useServices } from '@/platform/services';

import { i18n } from './i18n';

export type LanguagePreference = Language | 'device';

interface LanguageSetting {
  preference: LanguagePreference;
  setPreference(preference: LanguagePreference): void;
}

const LANGUAGE_STORAGE_KEY = 'language';

const LanguageSettingContext = createContext<LanguageSetting | null>(null);

function isLanguage(code: string | null): code is Language {
  return code === 'fr' || code === 'en';
}

/** Renders nothing until the stored preference is read, so that no screen changes language. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const { keyValueStorage, crashReporter } = useServices();
  const deviceLanguage = useLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage);
  const [preference, setPreference] = useState<LanguagePreference | null>(null);
  const [isApplied, setIsApplied] = useState(false);

  useEffect(() => {
    keyValueStorage.getItem(LANGUAGE_STORAGE_KEY).then(
      (stored) => setPreference(isLanguage(stored) ? stored : 'device'),
      () => setPreference('device'),
    );
  }, [keyValueStorage]);

  useEffect(() => {
    if (!preference) return;
    const language = preference === 'device' ? (deviceLanguage ?? 'en') : preference;
    void i18n.changeLanguage(language).then(() => setIsApplied(true));
  }, [preference, deviceLanguage]);

  const setting = useMemo<LanguageSetting>(
    () => ({
      preference: preference ?? 'device',
      setPreference(nextPreference) {
        setPreference(nextPreference);
        keyValueStorage
          .setItem(LANGUAGE_STORAGE_KEY, nextPreference)
          .catch((error: unknown) => crashReporter.reportError(error));
      },
    }),
    [preference, keyValueStorage, crashReporter],
  );

  if (!isApplied) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageSettingContext.Provider value={setting}>{children}</LanguageSettingContext.Provider>
    </I18nextProvider>
  );
}

export function useLanguagePreference(): LanguageSetting {
  const setting = useContext(LanguageSettingContext);
  if (!setting) throw new Error('useLanguagePreference was called outside LanguageProvider');
  return setting;
}
