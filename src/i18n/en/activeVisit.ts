export const activeVisit = {};
