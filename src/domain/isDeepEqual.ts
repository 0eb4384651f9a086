export function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Compares JSON values. A key that holds `undefined` equals a missing key. */
export function isDeepEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (Array.isArray(left) && Array.isArray(right)) {
    return left.length === right.length && left.every((item, i) => isDeepEqual(item, right[i]));
  }
  if (!isPlainObject(left) || !isPlainObject(right)) return false;
  return listKeysOfBoth(left, right).every((key) => isDeepEqual(left[key], right[key]));
}

export function listKeysOfBoth(left: object, right: object): string[] {
  return [...new Set([...Object.keys(left), ...Object.keys(right)])];
}
