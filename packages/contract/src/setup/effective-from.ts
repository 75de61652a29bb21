import { localDate } from '../primitives';

/** Backdates a save's rates to the start of this day, and re-prices open months. Null means from now on. */
export const effectiveFrom = localDate.nullable().default(null);
