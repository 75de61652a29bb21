import type { PeriodFilter, Wording } from '@roundbook/contract';
import { found } from '../../../platform/app-error';
import type { CompanyContext } from '../../../platform/context';

/** The names of the client and contract that a filter narrows down to. */
export async function scopeNames(
  { db }: CompanyContext,
  { clientId, contractId }: PeriodFilter,
): Promise<string[]> {
  const read = async (
    table: string,
    id?: string,
  ): Promise<{ name: string; clientId?: string } | undefined> =>
    id === undefined ? undefined : found(await db.table(table).where({ id }).first());
  const contract = await read('contracts', contractId);
  const client = await read('clients', clientId ?? contract?.clientId);
  return [client, contract].flatMap((party) => party?.name ?? []);
}

/** Plain ASCII, which every file system and mail program keeps as it is. */
export async function periodFileName(
  context: CompanyContext,
  filter: PeriodFilter,
  name: Wording,
): Promise<string> {
  const words = [name[context.language], ...(await scopeNames(context, filter))].join(' ');
  const plain = words.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().slice(0, 80);
  return [...plain.match(/[a-z\d]+/g)!, `${filter.from}_${filter.to}`].join('-');
}
