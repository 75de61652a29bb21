import { LIMITS } from '../../limits';
import { looseKey } from '../cells/cell-text';
import { HEADER_NAMES, OTHER_SUBJECTS } from './header-names';
import { IMPORT_FIELDS, type ImportField } from './import-fields';

interface HeaderMatch {
  field: ImportField;
  /** Higher for a name that covers more of the header. */
  score: number;
}

const WHOLE_HEADER = 100;
const FILLERS = new Set([
  'of',
  'the',
  'in',
  'on',
  'de',
  'du',
  'des',
  'd',
  'la',
  'le',
  'l',
  'en',
  'au',
  'sur',
]);

const NAMES = IMPORT_FIELDS.flatMap((field) => {
  const { anywhere, alone } = HEADER_NAMES[field];
  return [
    ...anywhere.split(', ').map((name) => ({ field, name, standsAlone: false })),
    ...(alone?.split(', ') ?? []).map((name) => ({ field, name, standsAlone: true })),
  ];
});

function headerWords(header: string): string[] {
  const spaced = header.replace(/([a-z])([A-Z\d])/g, '$1 $2').replace(/\bn ?[°º]/i, 'numero ');
  const words = looseKey(spaced).replace(/ no$/, ' number').split(' ');
  return words.length > 1 ? words.filter((word) => !FILLERS.has(word)) : words;
}

/** Every field that a header could name. */
export function headerMatches(header: string): HeaderMatch[] {
  if (header.length > LIMITS.nameLength) return [];
  const words = headerWords(header);
  const text = words.join(' ');
  const isOffSubject = OTHER_SUBJECTS.test(text);
  return NAMES.flatMap(({ field, name, standsAlone }) => {
    if (name === text) return { field, score: WHOLE_HEADER + words.length };
    if (standsAlone || isOffSubject || !` ${text} `.includes(` ${name} `)) return [];
    const covered = name.split(' ').length;
    return { field, score: covered + covered / words.length };
  });
}

export function isKnownHeader(header: string): boolean {
  return headerMatches(header).some(({ score }) => score > WHOLE_HEADER);
}
