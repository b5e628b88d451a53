export const shows = {};
