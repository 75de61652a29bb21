import type { planning as en } from '../en/planning';

export const planning: typeof en = {};
