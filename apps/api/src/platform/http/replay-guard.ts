import { AppError } from '../app-error';
import type { Context } from '../context';

/**
 * Does an operation once however often it is sent. Its reply is stored in the transaction that does the
 * work, and a copy that arrives meanwhile waits for that transaction and then finds that reply.
 */
export async function onceOnly(
  { db, actor, now }: Context,
  endpoint: string,
  operationId: string,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const operation = { userId: actor.id, operationId };
  // The update changes nothing: it is there so that an earlier record comes back.
  const [record] = await db.rows<{ endpoint: string; reply: unknown }>(
    `insert into operation_results as earlier (user_id, operation_id, endpoint, reply, created_at)
     values (:userId, :operationId, :endpoint, 'null', :now)
     on conflict (company_id, user_id, operation_id) do update set endpoint = earlier.endpoint
     returning endpoint, reply`,
    { ...operation, endpoint, now },
  );
  if (record.endpoint !== endpoint) throw new AppError('operationIdReused');
  if (record.reply) return record.reply;

  const reply = await work();
  db.write(
    `update operation_results set reply = :reply
     where company_id = :companyId and user_id = :userId and operation_id = :operationId`,
    { ...operation, reply: JSON.stringify(reply) },
  );
  return reply;
}
