import type { closingEndpoints } from '@roundbook/contract';
import type { Handlers } from '../../../platform/http/handlers';
import { closeMonth, reopenMonth } from './close-and-reopen';
import { accountingMonths, lateArrivalsOf } from './queries';

export const closingHandlers: Handlers<typeof closingEndpoints> = {
  listMonths: async (context) => ({ months: await accountingMonths(context) }),
  closeMonth: (context, { params }) => closeMonth(context, params.month),
  reopenMonth: (context, { params }) => reopenMonth(context, params.month),
  listLateArrivals: ({ db }, { params, query }) => lateArrivalsOf(db, params.month, query),
};
