export const rollouts = `select`;
