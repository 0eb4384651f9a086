import type { sheetLibrary as english } from '../en/sheetLibrary';

export const sheetLibrary: typeof english = {};
