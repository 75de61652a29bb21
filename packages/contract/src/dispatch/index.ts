export const dispatchEndpoints = {};
