import type { contractEndpoints } from '@roundbook/contract';
import type { BillingRates } from '@roundbook/domain';
import type { Handlers } from '../../../platform/http/handlers';
import { withdrawRecurringVisitsOf } from '../../rollouts/recurring-plans/follow-records';
import {
  ARCHIVED_WITH_CLIENT,
  checkClient,
  requireCurrentClient,
  selectWithClient,
} from '../clients/client-owned';
import { contractRates } from '../rates/rate-history';
import { recordHandlers } from '../records/record-handlers';
import { lockRecord } from '../records/writing';

function ratesOf({ hourlyRate, overtimeRate, travelRatePerKm }: BillingRates): BillingRates {
  return { hourlyRate, overtimeRate, travelRatePerKm };
}

export const contractHandlers: Handlers<typeof contractEndpoints> = {
  ...recordHandlers('Contract', {
    table: 'contracts',
    listing: {
      select: (db) => selectWithClient(db, 'contracts'),
      searchText: `fold(r.name || ' ' || c.name)`,
      order: 'fold(c.name), fold(r.name)',
      isArchived: ARCHIVED_WITH_CLIENT,
    },
    narrow(rows, { clientId }) {
      if (clientId) rows.where('r.clientId', clientId);
    },
    details: async (db, id) => ({ rateHistory: await contractRates.read(db, id) }),
    async toRow({ db }, contract, before) {
      await checkClient(db, contract, before);
      const { clientId, name, slaHours, startDate, endDate } = contract;
      return { clientId, name, slaHours, startDate, endDate, ...ratesOf(contract) };
    },
    afterCreate: ({ db }, id, contract) => contractRates.open(db, id, ratesOf(contract)),
    async afterUpdate(context, { id }, change) {
      await withdrawRecurringVisitsOf('contract')(context, id);
      // Last, because it ends by taking a lock that blocks every Finish until the commit.
      await contractRates.change(context, id, ratesOf(change), change.effectiveFrom);
    },
    afterArchive: withdrawRecurringVisitsOf('contract'),
    beforeRestore: requireCurrentClient,
  }),

  async previewContractRates(context, { params: { id }, body }) {
    await lockRecord(context.db, 'contracts', id);
    return contractRates.preview(context, id, ratesOf(body), body.effectiveFrom);
  },
};
