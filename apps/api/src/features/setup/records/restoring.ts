import type { Knex } from 'knex';
import { AppError } from '../../../platform/app-error';

/** Refuses to restore a record while a current one among `rows` has its name. */
export async function requireNameFree(
  rows: Knex.QueryBuilder,
  record: { id: string; name: string },
): Promise<void> {
  const rival = await rows
    .where({ archived: false })
    .whereNot({ id: record.id })
    .whereRaw('fold(name) = fold(?)', [record.name])
    .first('name');
  if (rival) throw new AppError('restoreClashes', rival);
}
