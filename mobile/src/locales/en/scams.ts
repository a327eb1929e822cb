export const scams = {};
