import { randomUUID } from 'node:crypto';
import type { Rollout } from '@roundbook/contract';
import { dateIn, type Instant } from '@roundbook/domain';
import { found } from '../../../platform/app-error';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import type { ChosenContract } from '../bulk-work/choices';
import { STAGES } from './stages';

const PROGRESS = Object.entries(STAGES)
  .map(([stage, condition]) => `'${stage}', count(*) filter (where ${condition})`)
  .join(', ');

/** In the order given. */
export async function readRollouts({ db, now, company }: CompanyContext, ids: string[]): Promise<Rollout[]> {
  const rows = await db.rows<Omit<Rollout, 'from' | 'to'> & { opens: Instant; closes: Instant }>(
    `select r.id, r.name, r.client_id, c.name as client_name, r.contract_id, k.name as contract_name, work.*
     from rollouts r
     join clients c on (c.company_id, c.id) = (r.company_id, r.client_id)
     join contracts k on (k.company_id, k.id) = (r.company_id, r.contract_id),
     lateral (
       select json_build_object(${PROGRESS}) as progress,
         coalesce(min(i.planned_start) filter (where i.status <> 'cancelled'), min(i.planned_start), r.created_at) as opens,
         coalesce(max(i.planned_end) filter (where i.status <> 'cancelled'), max(i.planned_end), r.created_at) as closes,
         cast(count(*) filter (where ${STAGES.planned} and i.technician_id is null) as integer) as unassigned,
         cast(count(*) filter (where i.status not in ('done', 'cancelled') and (
           select lat is null from sites s where (s.company_id, s.id) = (i.company_id, i.site_id)
         )) as integer) as without_position
       from interventions i where (i.company_id, i.rollout_id) = (r.company_id, r.id)
     ) work
     where r.company_id = :companyId and r.id = any(:ids)
     order by array_position(:ids, r.id)`,
    { ids, now },
  );
  return rows.map((row) => ({
    ...row,
    from: dateIn(row.opens, company.timeZone),
    to: dateIn(row.closes, company.timeZone),
  }));
}

export async function readRollout(context: CompanyContext, id: string): Promise<Rollout> {
  const [rollout] = await readRollouts(context, [id]);
  return found(rollout);
}

export async function findRollout(db: CompanyDb, id: string): Promise<{ contractId: string }> {
  return found(await db.table('rollouts').where({ id }).first('contractId'));
}

export async function rolloutNamed(
  db: CompanyDb,
  contractId: string,
  name: string,
): Promise<string | undefined> {
  const [id] = await db
    .table('rollouts')
    .where({ contractId })
    .whereRaw('fold(name) = fold(?)', [name])
    .pluck<string[]>('id');
  return id;
}

export async function insertRollout(
  { db, now }: CompanyContext,
  contract: ChosenContract,
  name: string,
): Promise<string> {
  const id = randomUUID();
  await db
    .table('rollouts')
    .insert({ id, name, clientId: contract.clientId, contractId: contract.id, createdAt: now });
  return id;
}
