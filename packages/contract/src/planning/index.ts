export const planningEndpoints = {};
