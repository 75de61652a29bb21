export const monthEnd = `select`;
