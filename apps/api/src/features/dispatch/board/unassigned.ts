import type { boardEndpoints, Page, ValidRequestOf } from '@roundbook/contract';
import { endOfDay } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { allOf, selectWork, type Work } from '../interventions/queries';

type Query = ValidRequestOf<typeof boardEndpoints.listUnassigned>['query'];

export async function readUnassigned(
  { db, company }: CompanyContext,
  query: Query,
): Promise<Page<Work> & { total: number }> {
  const { clientId, skillId, employment, until, offset, limit } = query;
  const waiting = allOf(
    `i.technician_id is null and i.status = 'planned'`,
    clientId && 'i.client_id = :clientId',
    skillId && ':skillId = any(i.required_skill_ids)',
    employment && 'i.subcontracted = :subcontracted',
    until && 'i.planned_start < :end',
  );
  const bindings = {
    ...query,
    subcontracted: employment === 'subcontractor',
    end: until ? endOfDay(until, company.timeZone) : null,
  };
  const items = await selectWork(
    db,
    `${waiting} order by i.sla_due_at, i.number limit :limit offset :offset`,
    bindings,
  );
  const [{ total }] = await db.rows<{ total: number }>(
    `select count(*) as total from interventions i where i.company_id = :companyId and ${waiting}`,
    bindings,
  );
  return { items, total, nextOffset: offset + limit < total ? offset + limit : null };
}
