export const monthEnd = {};
