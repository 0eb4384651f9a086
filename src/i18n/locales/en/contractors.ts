export const contractors = {};
