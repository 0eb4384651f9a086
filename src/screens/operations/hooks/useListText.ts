import { useTranslation } from 'react-i18next';

/** Returns a function that writes "A, B or C". Hermes has no Intl.ListFormat. */
export function useListText() {
  const { t } = useTranslation('operations');
  return (items: readonly string[], conjunction: 'and' | 'or'): string => {
    const last = items[items.length - 1] ?? '';
    if (items.length < 2) return last;
    return t(`text.${conjunction}`, { first: items.slice(0, -1).join(', '), last });
  };
}
