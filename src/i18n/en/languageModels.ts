export const languageModels = {};
