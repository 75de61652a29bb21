import { LIMITS, OFFICE } from '@roundbook/domain';
import { z } from 'zod';
import { id, instant, position, queryFlag, requiredText, text, version } from '../primitives';
import { says } from '../validation';
import { recordEndpoints, recordQuery, storedRecord } from './record-endpoints';

/** All of a site but its position. */
export const siteDetailsInput = z.object({
  clientId: id,
  label: requiredText(),
  /** A mast or a bus stop may have none. */
  address: text(LIMITS.addressLength).default(''),
  /** The client's own code for the site. */
  reference: text(LIMITS.nameLength).default(''),
  contactName: text(LIMITS.nameLength).default(''),
  contactPhone: text(LIMITS.nameLength).default(''),
  accessNotes: text().default(''),
});

const siteInput = siteDetailsInput
  .extend({
    lat: position.shape.lat.nullable().default(null),
    lng: position.shape.lng.nullable().default(null),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    ...says({
      en: 'Give both latitude and longitude, or neither',
      fr: 'Indiquez la latitude et la longitude, ou aucune des deux',
    }),
    path: ['lng'],
  });

const siteSummary = storedRecord.extend({
  clientId: id,
  clientName: z.string(),
  label: z.string(),
  address: z.string(),
  reference: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  contactName: z.string(),
  contactPhone: z.string(),
  accessNotes: z.string(),
});
export type SiteSummary = z.output<typeof siteSummary>;

const site = siteSummary.extend({
  /** For a site with no position: where a technician last stood on arriving there. */
  arrival: position.extend({ at: instant, technicianName: z.string() }).nullable(),
});
export type Site = z.output<typeof site>;

export const siteEndpoints = recordEndpoints(
  'Site',
  {
    query: recordQuery.extend({ clientId: id.optional(), withoutPosition: queryFlag.default(false) }),
    summary: siteSummary,
    record: site,
    create: siteInput,
    update: siteInput.safeExtend({ version }),
  },
  { editors: OFFICE, shows: ['clients'] },
);
