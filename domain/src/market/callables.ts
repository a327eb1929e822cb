export const marketCallables = {};
