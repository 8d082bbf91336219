export const careScreens = {};
