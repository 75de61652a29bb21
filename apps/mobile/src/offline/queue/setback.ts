import { ApiError, UnexpectedReplyError } from '@roundbook/contract';

/**
 * - `signedOut`: wait for a sign-in.
 * - `unreachable`: nothing would get through, so everything waits.
 * - `failed`: the fault may lie with this operation alone, so other interventions go ahead.
 * - `refused`: sending it again would get the same answer.
 */
type Setback = 'signedOut' | 'unreachable' | 'failed' | 'refused';

const BUSY = [408, 429, 502, 503, 504];

export function setbackOf(error: unknown): Setback {
  if (error instanceof UnexpectedReplyError)
    return [413, 500].includes(error.status) ? 'failed' : 'unreachable';
  if (!(error instanceof ApiError) || BUSY.includes(error.status)) return 'unreachable';
  if (error.status === 401 || error.code === 'passwordChangeRequired') return 'signedOut';
  return error.status >= 500 ? 'failed' : 'refused';
}

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Doubles with each failure, and is spread so that phones do not all come back at once. */
export function retryDelayMs(failures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (1 - Math.random() / 2);
}
