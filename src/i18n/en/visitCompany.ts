export const visitCompany = {};
