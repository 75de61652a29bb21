import type { ErrorEntries } from '../error-entry';

export const roadsErrors = {} satisfies ErrorEntries;
