export const jobScreens = {};
