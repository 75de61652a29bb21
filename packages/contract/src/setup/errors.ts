import type { ErrorEntries } from '../error-entry';

export const setupErrors = {} satisfies ErrorEntries;
