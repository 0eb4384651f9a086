import type { obligatedParties as english } from '../en/obligatedParties';

export const obligatedParties: typeof english = {};
