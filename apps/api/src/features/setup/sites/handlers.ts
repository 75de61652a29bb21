import type { Site } from '@roundbook/contract';
import type { CompanyDb } from '../../../platform/database/company-db';
import { asVisited } from '../../field/visits/as-visited';
import { withdrawRecurringVisitsOf } from '../../rollouts/recurring-plans/follow-records';
import {
  ARCHIVED_WITH_CLIENT,
  checkClient,
  requireCurrentClient,
  selectWithClient,
} from '../clients/client-owned';
import { openRounds, recalculateTravel } from '../open-work/affected-travel';
import { recordHandlers } from '../records/record-handlers';

async function arrivalToOffer(db: CompanyDb, siteId: string): Promise<Site['arrival']> {
  const [arrival = null] = await db.rows<Site['arrival']>(
    `select e.lat, e.lng, e.at, u.display_name as technician_name
     from sites s
     join interventions i on (i.company_id, i.site_id) = (s.company_id, s.id)
     join status_events e on (e.company_id, e.intervention_id) = (i.company_id, i.id)
     join visits v on (v.company_id, v.id) = (e.company_id, e.visit_id) and ${asVisited('site_id')} = s.id
     join users u on (u.company_id, u.id) = (e.company_id, e.by_user_id)
     where s.company_id = :companyId and s.id = :siteId and s.lat is null
       and e.status = 'onsite' and e.lat is not null
     order by e.at desc limit 1`,
    { siteId },
  );
  return arrival;
}

export const siteHandlers = recordHandlers('Site', {
  table: 'sites',
  listing: {
    select: (db) => selectWithClient(db, 'sites'),
    searchText: 'r.search_text',
    order: 'r.sort_key',
    isArchived: ARCHIVED_WITH_CLIENT,
  },
  narrow(rows, { clientId, withoutPosition }) {
    if (clientId) rows.where('r.clientId', clientId);
    if (withoutPosition) rows.whereNull('r.lat');
  },
  details: async (db, id) => ({ arrival: await arrivalToOffer(db, id) }),
  async toRow({ db }, site, before) {
    await checkClient(db, site, before);
    return site;
  },
  async afterUpdate(context, before, { lat, lng }) {
    if (lat !== before.lat || lng !== before.lng) await recalculateTravel(context, 'site', [before.id]);
    const rounds = await openRounds(context, 'site', [before.id]);
    context.announce(
      ['interventions'],
      rounds.map(({ technicianId }) => technicianId),
    );
  },
  afterArchive: withdrawRecurringVisitsOf('site'),
  beforeRestore: requireCurrentClient,
});
