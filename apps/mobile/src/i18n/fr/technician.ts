import type { technician as en } from '../en/technician';

export const technician: typeof en = {};
