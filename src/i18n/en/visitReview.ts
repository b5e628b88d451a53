export const visitReview = {};
