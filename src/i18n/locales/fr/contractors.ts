import type { contractors as english } from '../en/contractors';

export const contractors: typeof english = {};
