import {
  DATE_ORDERS,
  IMPORT_DIFFERENCE_FIELDS,
  IMPORT_FIELDS,
  IMPORT_NOTE_CODES,
  IMPORT_OUTCOMES,
} from '@roundbook/domain';
import { z } from 'zod';
import { id, instant } from '../primitives';

const importRow = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  outcome: z.enum(IMPORT_OUTCOMES),
  siteReference: z.string(),
  label: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  needsPosition: z.boolean(),
  newSite: z.boolean(),
  /** Absent from an import of sites. A refused row has only what could be read of it. */
  intervention: z
    .object({
      id,
      reference: z.string(),
      service: z.string(),
      plannedStart: instant,
      plannedEnd: instant,
      estimatedDurationMin: z.int(),
    })
    .partial()
    .optional(),
  /** On a row that is left alone because its work has started, what the sheet would have changed. */
  differences: z.array(
    z.object({ field: z.enum(IMPORT_DIFFERENCE_FIELDS), before: z.string(), after: z.string() }),
  ),
  notes: z.array(z.object({ code: z.enum(IMPORT_NOTE_CODES), message: z.string() })),
});
export type ImportRow = z.output<typeof importRow>;

export const importCounts = z.record(z.enum([...IMPORT_OUTCOMES, 'newSites', 'needsPosition']), z.int());
export type ImportCounts = z.output<typeof importCounts>;

export const importPreview = z.object({
  /** A workbook's tabs; none for CSV. */
  tabs: z.array(z.string()),
  /** From 1. */
  tab: z.int(),
  /** 0 when the sheet has none. */
  headerRow: z.int(),
  columns: z.array(
    z.object({ header: z.string(), field: z.enum(IMPORT_FIELDS).nullable(), examples: z.array(z.string()) }),
  ),
  /** Headers that promise a position, over cells that hold no degrees. */
  unusablePositionHeaders: z.array(z.string()),
  /** Present when dates depend on whether the day comes first. Until it has an answer, they are refused. */
  dateQuestion: z
    .object({
      row: z.int(),
      text: z.string(),
      dayFirst: z.iso.date().nullable(),
      monthFirst: z.iso.date().nullable(),
      answer: z.enum(DATE_ORDERS).nullable(),
    })
    .nullable(),
  /** The rollout that an earlier version of the sheet made. */
  rolloutName: z.string().nullable(),
  counts: importCounts,
  rows: z.array(importRow),
  /** Send it with the confirmation, and nothing is written unless it is exactly what was previewed. */
  fingerprint: z.string(),
});
export type ImportPreview = z.output<typeof importPreview>;
