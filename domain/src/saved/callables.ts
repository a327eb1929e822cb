export const savedCallables = {};
