export const reportDocument = {};
