export const setupEndpoints = {};
