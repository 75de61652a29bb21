import type { Wording } from './validation';

/** An error's HTTP status and its message, which may name any of the error's details. */
export type ErrorEntries = Record<string, Wording & { status: number }>;
