import type { solar as english } from '../en/solar';

export const solar: typeof english = {};
