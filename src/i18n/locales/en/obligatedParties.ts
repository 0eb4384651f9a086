export const obligatedParties = {};
