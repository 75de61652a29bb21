import type { rollouts as en } from '../en/rollouts';

export const rollouts: typeof en = {};
