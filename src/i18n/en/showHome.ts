export const showHome = {};
