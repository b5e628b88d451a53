export const interpreter = {};
