import { buffer } from 'node:stream/consumers';
import type { Wording } from '@roundbook/contract';
import type { ImportKind, Language } from '@roundbook/domain';
import { CSV_TYPE, csvStream, type CsvCell } from '../../../platform/csv';
import type { FileReply } from '../../../platform/http/handlers';
import type { PreparedImport } from './preview';

const SITE_HEADERS: Wording[] = [
  { en: 'Site reference', fr: 'Référence du site' },
  { en: 'Site name', fr: 'Nom du site' },
  { en: 'Address', fr: 'Adresse' },
  { en: 'Postcode', fr: 'Code postal' },
  { en: 'Town', fr: 'Ville' },
  { en: 'Latitude', fr: 'Latitude' },
  { en: 'Longitude', fr: 'Longitude' },
  { en: 'Contact', fr: 'Contact' },
  { en: 'Phone', fr: 'Téléphone' },
  { en: 'Access notes', fr: 'Consignes d’accès' },
];

const TEMPLATES: Record<ImportKind, { filename: Wording; headers: Wording[] }> = {
  sites: { filename: { en: 'sites-template', fr: 'modele-sites' }, headers: SITE_HEADERS },
  interventions: {
    filename: { en: 'interventions-template', fr: 'modele-interventions' },
    headers: [
      { en: 'Reference', fr: 'Référence' },
      ...SITE_HEADERS,
      { en: 'Service', fr: 'Prestation' },
      { en: 'Start date', fr: 'Date de début' },
      { en: 'Start time', fr: 'Heure de début' },
      { en: 'End date', fr: 'Date de fin' },
      { en: 'End time', fr: 'Heure de fin' },
      { en: 'Duration (min)', fr: 'Durée (min)' },
      { en: 'Instructions', fr: 'Instructions' },
    ],
  },
};

const REFUSED_FILENAME: Wording = { en: 'refused-rows', fr: 'lignes-refusees' };
const REFUSAL_HEADERS: Wording[] = [
  { en: 'Original row', fr: 'Ligne d’origine' },
  { en: 'Why it was refused', fr: 'Motif du refus' },
];

async function csvFile(language: Language, name: Wording, rows: CsvCell[][]): Promise<FileReply> {
  return {
    body: await buffer(csvStream(language, [rows])),
    filename: `${name[language]}.csv`,
    contentType: CSV_TYPE,
  };
}

export function templateFile(language: Language, kind: ImportKind): Promise<FileReply> {
  const { filename, headers } = TEMPLATES[kind];
  return csvFile(language, filename, [headers.map((header) => header[language])]);
}

/** A western longitude starts like a formula, but must stay a number. */
function asWritten(cell = ''): CsvCell {
  return /^\s*-\d+[.,]\d+\s*$/.test(cell) ? { decimal: cell.trim().replace(',', '.') } : cell;
}

/** In the sheet's own columns, so that the mended file imports like the first. */
export function refusedRowsFile(language: Language, { sheet, preview }: PreparedImport): Promise<FileReply> {
  const { headers, rows } = sheet.table;
  const refused = preview.rows.flatMap(({ row, outcome, notes }, index) => {
    if (outcome !== 'refused') return [];
    const cells = headers.map((_, column) => asWritten(rows[index].cells[column]));
    return [[...cells, row, notes.map(({ message }) => message).join('. ')]];
  });
  const header = [...headers, ...REFUSAL_HEADERS.map((wording) => wording[language])];
  return csvFile(language, REFUSED_FILENAME, [header, ...refused]);
}
