import { daysBetween, LIMITS } from '@roundbook/domain';
import { z } from 'zod';
import { id, localDate } from '../primitives';
import { says } from '../validation';

export const reportPeriod = z.object({ from: z.iso.date(), to: z.iso.date() });

/** Whole company days, both ends included, and optionally one client or one contract. */
export const periodFilter = z
  .object({ from: localDate, to: localDate, clientId: id.optional(), contractId: id.optional() })
  .refine(({ from, to }) => from <= to, {
    ...says({ en: 'Cannot be before the first day', fr: 'Ne peut pas précéder le premier jour' }),
    path: ['to'],
  })
  .refine(({ from, to }) => daysBetween(from, to) < LIMITS.periodDays, {
    ...says(
      { en: 'A period covers at most {{limit}} days', fr: 'Une période couvre {{limit}} jours au maximum' },
      { limit: LIMITS.periodDays },
    ),
    path: ['to'],
  });
export type PeriodFilter = z.output<typeof periodFilter>;
