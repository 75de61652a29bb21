import { LIMITS, MANAGERS } from '@roundbook/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { repricing } from '../month-end/repricing';
import {
  byId,
  id,
  instant,
  localDate,
  money,
  moneyInput,
  requiredText,
  typedNumber,
  version,
} from '../primitives';
import { says } from '../validation';
import { ENDS_BEFORE_START } from './date-order';
import { effectiveFrom } from './effective-from';
import { recordEndpoints, recordQuery, storedRecord } from './record-endpoints';

const contractInput = z
  .object({
    clientId: id,
    name: requiredText(),
    slaHours: typedNumber(z.number().positive().max(LIMITS.slaHours)),
    hourlyRate: moneyInput,
    overtimeRate: moneyInput,
    travelRatePerKm: moneyInput,
    startDate: localDate,
    endDate: localDate.nullable().default(null),
  })
  .refine(({ hourlyRate, overtimeRate }) => Number(overtimeRate) >= Number(hourlyRate), {
    ...says({ en: 'Must be at least the hourly rate', fr: 'Doit être au moins égal au taux horaire' }),
    path: ['overtimeRate'],
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    ...ENDS_BEFORE_START,
    path: ['endDate'],
  });

export const contractChange = contractInput.safeExtend({ effectiveFrom });

const contractSummary = storedRecord.extend({
  clientId: id,
  clientName: z.string(),
  name: z.string(),
  slaHours: z.number(),
  startDate: localDate,
  endDate: localDate.nullable(),
});
export type ContractSummary = z.output<typeof contractSummary>;

const rates = { hourlyRate: money, overtimeRate: money, travelRatePerKm: money };

const contract = contractSummary.extend({
  ...rates,
  /** Newest first. */
  rateHistory: z.array(z.object({ effectiveFrom: instant, ...rates })),
});
export type Contract = z.output<typeof contract>;

export const contractEndpoints = {
  ...recordEndpoints(
    'Contract',
    {
      query: recordQuery.extend({ clientId: id.optional() }),
      summary: contractSummary,
      record: contract,
      create: contractInput,
      update: contractChange.safeExtend({ version }),
    },
    { shows: ['clients'] },
  ),
  previewContractRates: endpoint({
    method: 'POST',
    path: '/contracts/:id/rate-preview',
    summary: 'What saving a contract with backdated rates would re-price. Changes nothing',
    roles: MANAGERS,
    params: byId,
    body: contractChange,
    response: repricing,
  }),
};
