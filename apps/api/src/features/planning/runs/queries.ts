import type { BoardTechnician, PlanRequest, PlanRun } from '@roundbook/contract';
import { addMinutes, LIMITS } from '@roundbook/domain';
import { found } from '../../../platform/app-error';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import type { PlanChanges, StoredProposal } from '../proposals/stored-proposal';
import type { ProposalColumns } from '../proposals/write-proposal';

interface StoredRun extends Omit<PlanRun, 'proposal'> {
  proposal: StoredProposal | null;
}

type PlanBoard = { technicians: BoardTechnician[] };

export type RunReport = Pick<PlanRun, 'status' | 'progress'> & Partial<ProposalColumns>;

const UNFINISHED = `status in ('measuring', 'searching')`;
/** By the database's clock, which all processes share. A run that falls silent died with its process. */
const SILENT = `heard_at < clock_timestamp() - interval '20 seconds'`;

export async function insertRun({ db, now }: CompanyContext, request: PlanRequest): Promise<string> {
  const [{ id }] = await db
    .table('planRuns')
    .insert({ createdAt: now, request: JSON.stringify({ ...request, interventionIds: undefined }) })
    .returning('id');
  return id;
}

export async function countRunning(db: CompanyDb): Promise<number> {
  return (await db.table('planRuns').whereRaw(`${UNFINISHED} and not ${SILENT}`).select('id')).length;
}

export async function readRun(db: CompanyDb, id: string): Promise<StoredRun> {
  const [run] = await db.rows<StoredRun>(
    `select id, created_at, request, progress, stop_requested, proposal, outcome,
       case when ${UNFINISHED} and ${SILENT} then 'failed' else status end as status
     from plan_runs where company_id = :companyId and id = :id`,
    { id },
  );
  return found(run);
}

export async function lockRun(
  db: CompanyDb,
  id: string,
): Promise<Pick<StoredRun, 'proposal' | 'outcome'> & { changes: PlanChanges }> {
  return found(await db.table('planRuns').where({ id }).forUpdate().first('proposal', 'changes', 'outcome'));
}

export async function readRunBoard(db: CompanyDb, id: string): Promise<PlanBoard | null> {
  const { board } = found<{ board: PlanBoard | null }>(
    await db.table('planRuns').where({ id }).first('board'),
  );
  return board;
}

/** Returns whether someone has asked the run to stop. */
export async function reportRun(db: CompanyDb, id: string, report: RunReport): Promise<boolean> {
  const [run] = await db
    .table('planRuns')
    .where({ id })
    .update({ ...report, heardAt: db.raw('clock_timestamp()') })
    .returning('stopRequested');
  return run.stopRequested;
}

export async function deleteOldRuns({ db, now }: CompanyContext): Promise<void> {
  await db
    .table('planRuns')
    .where('createdAt', '<', addMinutes(now, -LIMITS.planRecordDays * 24 * 60))
    .delete();
}
