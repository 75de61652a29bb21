import type { ErrorEntries } from '../error-entry';

export const fieldErrors = {} satisfies ErrorEntries;
