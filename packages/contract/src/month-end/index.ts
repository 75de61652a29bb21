export const monthEndEndpoints = {};
