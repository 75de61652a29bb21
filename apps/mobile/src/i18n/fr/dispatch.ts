import type { dispatch as en } from '../en/dispatch';

export const dispatch: typeof en = {};
