import { AppError } from '../app-error';
import type { Context } from '../context';

/**
 * Does an operation once however often it is sent. Its reply is stored in the transaction that does the
 * work, and a copy that arrives meanwhile waits on the lock and then finds that reply.
 */
export async function onceOnly(
  { db, actor, now }: Context,
  endpoint: string,
  operationId: string,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const key = { userId: actor.id, operationId };
  await db.lock(`operation ${operationId}`);
  const [earlier] = await db.rows<{ endpoint: string; reply: unknown }>(
    `select endpoint, reply from operation_results
     where company_id = :companyId and user_id = :userId and operation_id = :operationId`,
    key,
  );
  if (earlier && earlier.endpoint !== endpoint) throw new AppError('operationIdReused');
  if (earlier) return earlier.reply;

  const reply = await work();
  await db.rows(
    `insert into operation_results (user_id, operation_id, endpoint, reply, created_at)
     values (:userId, :operationId, :endpoint, :reply, :now)`,
    { ...key, endpoint, now, reply: JSON.stringify(reply) },
  );
  return reply;
}
