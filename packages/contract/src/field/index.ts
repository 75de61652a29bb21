export const fieldEndpoints = {};
