export const accountCallables = {};
