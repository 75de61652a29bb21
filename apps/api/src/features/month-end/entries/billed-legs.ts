import { withPreviousStops, type Position } from '@roundbook/domain';
import type { CompanyContext } from '../../../platform/context';
import { travelLegs } from '../../roads/legs/travel-legs';
import type { EndedVisit } from './queries';
import type { StoredEntry } from './stored-entry';

type BilledLeg = Pick<StoredEntry, 'km' | 'kmEntered' | 'fromSiteId'>;

/**
 * The road distance to each visit from the stop before it. A distance stays as long as that stop does,
 * so that a moved base or newer road data never changes an old bill.
 */
export async function billedLegs(
  context: CompanyContext,
  days: EndedVisit[][],
  stored: Map<string, StoredEntry>,
): Promise<Map<string, BilledLeg>> {
  const legs = new Map<string, BilledLeg>();
  const toRoute: { leg: BilledLeg; from: Position; to: Position }[] = [];

  for (const { visit, previous } of days.flatMap(withPreviousStops)) {
    const known = stored.get(visit.id);
    const leg: BilledLeg = {
      km: null,
      kmEntered: known?.kmEntered ?? false,
      fromSiteId: previous?.siteId ?? null,
    };
    const from = previous ? previous.site : (visit.base ?? context.company.depot);
    legs.set(visit.id, leg);

    if (known?.kmEntered) leg.km = known.km;
    else if (visit.onsiteAt === null || leg.fromSiteId === visit.siteId) leg.km = 0;
    else if (known?.km && known.fromSiteId === leg.fromSiteId) leg.km = known.km;
    else if (from && visit.site) toRoute.push({ leg, from, to: visit.site });
  }

  const routes = await travelLegs(context, toRoute);
  routes.forEach((route, index) => {
    if ('km' in route) toRoute[index].leg.km = route.km;
  });
  return legs;
}
