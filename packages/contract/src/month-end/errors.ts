import type { ErrorEntries } from '../error-entry';

export const monthEndErrors = {} satisfies ErrorEntries;
