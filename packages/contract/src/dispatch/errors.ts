import type { ErrorEntries } from '../error-entry';

export const dispatchErrors = {} satisfies ErrorEntries;
