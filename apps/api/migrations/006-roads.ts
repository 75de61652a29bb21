export const roads = `select`;
