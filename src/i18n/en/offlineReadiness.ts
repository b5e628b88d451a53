export const offlineReadiness = {};
