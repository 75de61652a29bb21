export const roadsEndpoints = {};
