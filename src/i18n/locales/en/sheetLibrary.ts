export const sheetLibrary = {};
