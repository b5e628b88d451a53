export const cloudSummary = {};
