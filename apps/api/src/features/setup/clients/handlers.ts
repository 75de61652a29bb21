import { withdrawRecurringVisitsOf } from '../../rollouts/recurring-plans/follow-records';
import { BY_NAME } from '../records/listing';
import { recordHandlers } from '../records/record-handlers';

const countOf = (table: string): string =>
  `(select count(*) from ${table} where company_id = :companyId and client_id = :id and not archived)`;

export const clientHandlers = recordHandlers('Client', {
  table: 'clients',
  listing: {
    ...BY_NAME,
    select: (db) => db.table('clients as r').select('r.*'),
    searchText: `fold(r.name || ' ' || r.billing_ref)`,
  },
  async details(db, id) {
    const [counts] = await db.rows<{ contractCount: number; siteCount: number }>(
      `select ${countOf('contracts')} as contract_count, ${countOf('sites')} as site_count`,
      { id },
    );
    return counts;
  },
  toRow: (_, client) => client,
  afterArchive: withdrawRecurringVisitsOf('client'),
});
