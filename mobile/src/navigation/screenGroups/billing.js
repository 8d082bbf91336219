export const billingScreens = {};
