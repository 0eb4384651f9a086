const ASCII_PATTERN = /^[ -~]*$/;

function removeDiacritics(text: string): string {
  if (ASCII_PATTERN.test(text)) return text;
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae');
}

/** Lower-cases `text`, removes its accents and turns punctuation into spaces. */
export function normalizeSearchText(text: string): string {
  return removeDiacritics(text.toLowerCase())
    .replace(/[\s'’.,-]+/g, ' ')
    .trim();
}

/** Returns a test for normalised text that passes when it holds every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** For short lists. Long ones normalise each record once and use `createSearchMatcher`. */
export function matchesSearch(query: string, ...texts: (string | null | undefined)[]): boolean {
  return createSearchMatcher(query)(normalizeSearchText(texts.join(' ')));
}
