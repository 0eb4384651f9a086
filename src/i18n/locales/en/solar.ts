export const solar = {};
