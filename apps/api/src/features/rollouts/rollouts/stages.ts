import type { RolloutSelection, RolloutStage } from '@roundbook/contract';
import type { Knex } from 'knex';
import type { CompanyContext } from '../../../platform/context';
import { whereMatches } from '../../../platform/database/listing';

/** Conditions on `interventions i`. Late is unfinished past its deadline, or not begun when its window closed. */
export const STAGES: Record<RolloutStage, string> = {
  planned: `i.status in ('draft', 'planned')`,
  deployed: `i.status in ('assigned', 'travelling', 'onsite', 'working')`,
  done: `i.status = 'done'`,
  cancelled: `i.status = 'cancelled'`,
  late: `(i.status not in ('done', 'cancelled')
    and (i.sla_due_at <= :now or (i.status <> 'working' and i.planned_end < :now)))`,
};

export function selectedInterventions(
  { db, now }: CompanyContext,
  rolloutId: string,
  { stage, search, interventionIds, exceptIds }: RolloutSelection,
): Knex.QueryBuilder {
  const rows = db
    .table('interventions as i')
    .join('sites as s', { 's.companyId': 'i.companyId', 's.id': 'i.siteId' })
    .where('i.rolloutId', rolloutId)
    .orderBy('i.number');
  if (stage) rows.whereRaw(STAGES[stage], { now });
  if (interventionIds) rows.whereRaw('i.id = any(?)', [interventionIds]);
  if (exceptIds) rows.whereRaw('i.id <> all(?)', [exceptIds]);
  return whereMatches(rows, `concat_ws(' ', s.search_text, i.reference_head, '#' || i.number)`, search);
}
