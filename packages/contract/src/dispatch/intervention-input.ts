import { LIMITS, minutesBetween } from '@roundbook/domain';
import { z } from 'zod';
import { id, idList, instantInput, text, typedNumber, version } from '../primitives';
import { says } from '../validation';
import { warningOverrides } from './warnings';

export const interventionWindow = z
  .object({ plannedStart: instantInput, plannedEnd: instantInput })
  .refine(({ plannedStart, plannedEnd }) => plannedEnd >= plannedStart, {
    ...says({ en: 'Must not be before the start', fr: 'Ne peut pas précéder le début' }),
    path: ['plannedEnd'],
  })
  .refine(
    ({ plannedStart, plannedEnd }) => minutesBetween(plannedStart, plannedEnd) <= LIMITS.windowDays * 24 * 60,
    {
      ...says(
        { en: 'A window spans at most {{days}} days', fr: 'Un créneau couvre au plus {{days}} jours' },
        { days: LIMITS.windowDays },
      ),
      path: ['plannedEnd'],
    },
  );

export const interventionInput = interventionWindow.safeExtend({
  contractId: id,
  siteId: id,
  serviceId: id,
  /** The service's when left out. */
  estimatedDurationMin: typedNumber(z.number().int().min(1).max(LIMITS.durationMin)).optional(),
  /** The service's when left out. */
  requiredSkillIds: idList(LIMITS.skillsPerRecord).optional(),
  subcontracted: z.boolean().default(false),
  bookedAhead: z.boolean().default(false),
  reference: text(LIMITS.nameLength).default(''),
  instructions: text().default(''),
  /** An edit can only make a draft planned. Past that, the status stays. */
  status: z.enum(['draft', 'planned']).default('planned'),
  /** Pencils the work in. An edit that leaves it out keeps the technician. */
  technicianId: id.nullable().optional(),
});
export type InterventionInput = z.output<typeof interventionInput>;

export const interventionEdit = interventionInput.safeExtend({ version, overrides: warningOverrides });

export const interventionReschedule = interventionWindow.safeExtend({ version, overrides: warningOverrides });

export const interventionCancellation = z.object({ version, reason: text(LIMITS.addressLength).min(1) });
