export const supportScreens = {};
