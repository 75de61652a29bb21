import { createHash } from 'node:crypto';
import type { ImportCounts, ImportPreview, ImportRow } from '@roundbook/contract';
import {
  planInterventionImport,
  planSiteImport,
  type ImportedSite,
  type ImportPlan,
  type InterventionImportTarget,
  type Language,
  type PlannedRow,
  type ReadRow,
} from '@roundbook/domain';
import { translate } from '../../../platform/translate';
import { NOTE_WORDINGS } from './note-wordings';

export interface PlanRequest {
  rows: ReadRow[];
  columns: ImportPreview['columns'];
  target: InterventionImportTarget | { sites: ImportedSite[] };
  language: Language;
}

export type ImportWrites = Omit<ImportPlan, 'rows'>;

interface PlannedImport extends Pick<ImportPreview, 'rows' | 'counts' | 'fingerprint'> {
  writes: ImportWrites;
}

function shownRow(
  { site, work, notes, ...row }: PlannedRow,
  { columns, language }: PlanRequest,
): Omit<ImportRow, 'newSite'> {
  return {
    ...row,
    siteReference: site.reference ?? '',
    label: site.label ?? '',
    address: site.address ?? '',
    lat: site.position?.lat ?? null,
    lng: site.position?.lng ?? null,
    needsPosition: row.outcome !== 'refused' && !site.position,
    intervention: work,
    notes: notes.map((note) => {
      const column = columns.findIndex(({ field }) => field === note.field);
      const values = { ...note, column: columns[column]?.header || `#${column + 1}` };
      return { code: note.code, message: translate(language, NOTE_WORDINGS[note.code], values) };
    }),
  };
}

export function planImport(request: PlanRequest): PlannedImport {
  const { rows: read, target } = request;
  const { rows: planned, ...writes } =
    'contract' in target ? planInterventionImport(read, target) : planSiteImport(read, target.sites);
  const newSiteIds = new Set(writes.newSites.map(({ id }) => id));
  const rows = planned.map((row) => ({
    ...shownRow(row, request),
    newSite: 'id' in row.site && newSiteIds.has(row.site.id),
  }));
  const counts: ImportCounts = {
    created: 0,
    changed: 0,
    unchanged: 0,
    refused: 0,
    newSites: writes.newSites.length,
    needsPosition: rows.filter((row) => row.needsPosition).length,
  };
  for (const { outcome } of rows) counts[outcome]++;
  return {
    rows,
    counts,
    writes,
    fingerprint: createHash('sha256').update(JSON.stringify(writes)).digest('hex'),
  };
}
