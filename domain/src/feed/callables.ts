export const feedCallables = {};
