export const rolloutsEndpoints = {};
