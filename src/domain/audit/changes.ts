/** One readable fact about a value. A structured value has several, matched by `key`. */
export interface ValueLine {
  key: string;
  label: string;
  text: string;
}

export interface FieldChange {
  key: string;
  label: string;
  /** Null where there was, or is, no value. */
  oldText: string | null;
  newText: string | null;
  /** `newText` only says that the value changed. */
  isSummary?: boolean;
}

/** Lists the lines that were added, changed or removed. */
export function diffLines(
  before: readonly ValueLine[],
  after: readonly ValueLine[],
): FieldChange[] {
  const oldTexts = new Map(before.map(({ key, text }) => [key, text]));
  const newTexts = new Map(after.map(({ key, text }) => [key, text]));
  const labels = new Map([...after, ...before].map(({ key, label }) => [key, label]));
  return [...labels]
    .map(([key, label]) => ({
      key,
      label,
      oldText: oldTexts.get(key) ?? null,
      newText: newTexts.get(key) ?? null,
    }))
    .filter(({ oldText, newText }) => oldText !== newText);
}
