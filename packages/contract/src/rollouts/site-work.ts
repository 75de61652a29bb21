import { LIMITS, USUAL_WINDOW_HOURS } from '@roundbook/domain';
import { z } from 'zod';
import { id, idList, requiredText, text, timeOfDay } from '../primitives';
import { says } from '../validation';

/** One service at many sites: what a rollout and a recurring plan have in common. */
export const siteWork = z
  .object({
    name: requiredText(),
    contractId: id,
    serviceId: id,
    /** Every site of the contract's client, in place of `siteIds`. */
    allSites: z.boolean().default(false),
    siteIds: idList(LIMITS.importRows).default([]),
    startTime: timeOfDay.default(USUAL_WINDOW_HOURS.startTime),
    endTime: timeOfDay.default(USUAL_WINDOW_HOURS.endTime),
    instructions: text().default(''),
    bookedAhead: z.boolean().default(true),
  })
  .refine(({ allSites, siteIds }) => allSites || siteIds.length > 0, {
    ...says({ en: 'Choose at least one site', fr: 'Choisissez au moins un site' }),
    path: ['siteIds'],
  });
export type SiteWork = z.output<typeof siteWork>;
