import type { ErrorEntries } from '../error-entry';

export const planningErrors = {} satisfies ErrorEntries;
