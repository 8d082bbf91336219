export const operatorScreens = {};
