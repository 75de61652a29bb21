import type { monthEnd as en } from '../en/month-end';

export const monthEnd: typeof en = {};
