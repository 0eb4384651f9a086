/** Keeps French punctuation and units on the line of the word that they belong to. */
export function applyFrenchSpacing(text: string): string {
  return text.replace(/ ([:;?!%€»])/g, '\u00A0$1').replace(/« /g, '«\u00A0');
}

/** Applies `applyFrenchSpacing` to every string of `translations`. */
export function applyFrenchTypography<Translations extends object>(
  translations: Translations,
): Translations {
  return JSON.parse(JSON.stringify(translations), (_key, value: unknown) =>
    typeof value === 'string' ? applyFrenchSpacing(value) : value,
  );
}
