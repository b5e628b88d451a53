export const packImport = {};
