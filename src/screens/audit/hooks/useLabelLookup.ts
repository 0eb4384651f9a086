import { useTranslation } from 'react-i18next';

/** For keys that come from data, such as a field name or an enum value, and so cannot be typed. */
export function useLabelLookup() {
  const { i18n } = useTranslation();
  return (...keys: string[]): string | undefined => {
    const key = keys.find((candidate) => i18n.exists(candidate));
    return key && i18n.t(key, { defaultValue: '' });
  };
}
