import { createHash } from 'node:crypto';
import { LIMITS, MINUTE_MS } from '@roundbook/domain';
import type { Knex } from 'knex';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { AppError } from '../../platform/app-error';

function allowance(
  pool: Knex,
  points: number,
  subject: string[],
): { spend(): Promise<unknown>; refund(): Promise<unknown> } {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'knex',
    tableName: 'sign_in_attempts',
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: LIMITS.signInWindowMinutes * 60,
    points,
  });
  const key = createHash('sha256').update(JSON.stringify(subject)).digest('hex');
  return {
    refund: () => limiter.reward(key),
    spend: () =>
      limiter.consume(key).catch((refusal: unknown) => {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        throw new AppError('tooManyAttempts', { minutes: Math.ceil(refusal.msBeforeNext / MINUTE_MS) });
      }),
  };
}

/**
 * Limits wrong guesses by the name typed, whether or not it exists. An attempt is counted before it runs,
 * so that parallel guesses cannot slip past, and refunded if it succeeds, so that a whole depot can sign in
 * from one address.
 */
export async function throttled<Result>(
  pool: Knex,
  { account, address }: { account: string[]; address: string },
  attempt: () => Promise<Result>,
): Promise<Result> {
  const allowances = [
    allowance(pool, LIMITS.signInFailuresPerAccountAndAddress, [...account, address]),
    allowance(pool, LIMITS.signInFailuresPerAddress, [address]),
    allowance(pool, LIMITS.signInFailuresPerAccount, account),
  ];
  for (const { spend } of allowances) await spend();
  const result = await attempt();
  await Promise.all(allowances.map(({ refund }) => refund()));
  return result;
}
