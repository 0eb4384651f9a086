import type { roofDesigner as english } from '../en/roofDesigner';

export const roofDesigner: typeof english = {};
