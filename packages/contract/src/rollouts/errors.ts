import type { ErrorEntries } from '../error-entry';

export const rolloutsErrors = {} satisfies ErrorEntries;
