import type { operations as english } from '../en/operations';

export const operations: typeof english = {};
