export const roofDesigner = {};
