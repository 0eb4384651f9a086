import type { proposal as english } from '../en/proposal';

export const proposal: typeof english = {};
