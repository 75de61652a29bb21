export const planning = `select`;
