export const notificationCallables = {};
