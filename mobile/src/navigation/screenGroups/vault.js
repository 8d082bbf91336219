export const vaultScreens = {};
