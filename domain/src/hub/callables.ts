export const hubCallables = {};
