import { monthPeriod, type LocalDate } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { LIVE_OPEN_WORK, OPEN_WORK_FIELDS, periodBindings } from '../figures/period-sql';

/**
 * Copies the finished interventions of those visits that are in a closed month. A late "Can't complete" can
 * revert a manager's Finish, which makes the intervention editable again.
 */
export async function freezeFinishedWork(db: CompanyDb, visitIds: readonly string[]): Promise<void> {
  if (visitIds.length === 0) return;
  await db.rows(
    `insert into frozen_open_work (month, ${OPEN_WORK_FIELDS})
     select m.month, e.ended_date, i.id, i.client_id, i.contract_id, i.status, false,
       i.reference, i.service_id, i.site_id, i.technician_id, i.planned_start, i.sla_due_at
     from time_entries e
     join interventions i on (i.company_id, i.id) = (e.company_id, e.intervention_id)
     join closed_months m on m.company_id = e.company_id and m.month = date(date_trunc('month', e.ended_date))
     where e.company_id = :companyId and e.id = any(:visitIds) and i.status = 'done'
     on conflict do nothing`,
    { visitIds },
  );
}

/** Copies those of the month's interventions that can be edited after it is closed. */
export async function freezeEditableWork(context: CompanyContext, month: LocalDate): Promise<void> {
  const { db } = context;
  const period = monthPeriod(month);
  await db.rows(
    `insert into frozen_open_work (month, ${OPEN_WORK_FIELDS})
     select :from, ${OPEN_WORK_FIELDS} from (${LIVE_OPEN_WORK}) live`,
    periodBindings(context, period),
  );
  const incompleteVisitIds: string[] = await db
    .table('time_entries')
    .whereBetween('endedDate', [period.from, period.to])
    .whereRaw(`outcome <> 'done'`)
    .pluck('id');
  await freezeFinishedWork(db, incompleteVisitIds);
}
