import { LIMITS } from '../limits';
import { normaliseTypedNumber } from '../typed-number';
import type { TemplateField } from '../vocabulary';
import { isSigned, type Signature } from './signature';

export type ReportValue = string | number | boolean;

/** What a technician enters. The first three parts are keyed by template field. */
export interface ReportContent {
  /** Null is unanswered. A number field holds typed text until it is tidied. */
  values: Record<string, ReportValue | null>;
  /** File ids. */
  photos: Record<string, string[]>;
  signatures: Record<string, Signature>;
  notes: string;
}

export type ReportFault = 'required' | 'notANumber' | 'notAnAnswer' | 'signerMissing' | 'tooManyPhotos';

interface ReportProblem {
  path: string[];
  fault: ReportFault;
}

export function reportPartOf({ type }: TemplateField): 'values' | 'photos' | 'signatures' {
  if (type === 'photo') return 'photos';
  return type === 'signature' ? 'signatures' : 'values';
}

export function reportPhotoIds({ photos }: Pick<ReportContent, 'photos'>): string[] {
  return Object.values(photos).flat();
}

function entryOf<Value>(part: Record<string, Value>, { key }: TemplateField): Value | undefined {
  return Object.hasOwn(part, key) ? part[key] : undefined;
}

function tidyValue(field: TemplateField, value: ReportValue | null = null): ReportValue | null {
  if (typeof value !== 'string') return value;
  const number = field.type === 'number' ? Number(normaliseTypedNumber(value) ?? NaN) : NaN;
  return Number.isFinite(number) ? number : value.trim() || null;
}

/** Only the answers to these fields, trimmed, with typed numbers read. "No" and 0 are answers. */
export function tidyReport(fields: readonly TemplateField[], content: ReportContent): ReportContent {
  const tidy: ReportContent = { values: {}, photos: {}, signatures: {}, notes: content.notes.trim() };
  for (const field of fields) {
    if (field.type === 'photo') {
      const ids = entryOf(content.photos, field);
      if (ids?.length) tidy.photos[field.key] = ids;
    } else if (field.type === 'signature') {
      const signature = entryOf(content.signatures, field);
      if (isSigned(signature))
        tidy.signatures[field.key] = { signerName: signature.signerName.trim(), path: signature.path };
    } else {
      const value = tidyValue(field, entryOf(content.values, field));
      if (value !== null) tidy.values[field.key] = value;
    }
  }
  return tidy;
}

export function sameAnswers(fields: readonly TemplateField[], a: ReportContent, b: ReportContent): boolean {
  return JSON.stringify(tidyReport(fields, a)) === JSON.stringify(tidyReport(fields, b));
}

/** An entry for every field, blank where `content` has none, as a form needs. */
export function withBlankAnswers(fields: readonly TemplateField[], content?: ReportContent): ReportContent {
  const full: ReportContent = { values: {}, photos: {}, signatures: {}, notes: content?.notes ?? '' };
  const given = content ?? full;
  for (const field of fields) {
    if (field.type === 'photo') full.photos[field.key] = entryOf(given.photos, field) ?? [];
    else if (field.type === 'signature')
      full.signatures[field.key] = entryOf(given.signatures, field) ?? { signerName: '', path: '' };
    else full.values[field.key] = entryOf(given.values, field) ?? null;
  }
  return full;
}

function faultOf(field: TemplateField, tidy: ReportContent): ReportFault | null {
  const answer = entryOf<unknown>(tidy[reportPartOf(field)], field);
  if (answer === undefined) return field.required ? 'required' : null;
  switch (field.type) {
    case 'text':
      return typeof answer === 'string' ? null : 'notAnAnswer';
    case 'number':
      return typeof answer === 'number' ? null : 'notANumber';
    case 'bool':
      return typeof answer === 'boolean' ? null : 'notAnAnswer';
    case 'choice':
      return field.options.some((option) => option === answer) ? null : 'notAnAnswer';
    case 'photo':
      return reportPhotoIds(tidy).length > LIMITS.photosPerReport ? 'tooManyPhotos' : null;
    case 'signature':
      return tidy.signatures[field.key].signerName ? null : 'signerMissing';
  }
}

/** What blocks submission, in the order of the form. With no fields the notes are the report. */
export function reportProblems(fields: readonly TemplateField[], content: ReportContent): ReportProblem[] {
  const tidy = tidyReport(fields, content);
  if (fields.length === 0) return tidy.notes ? [] : [{ path: ['notes'], fault: 'required' }];
  return fields.flatMap((field) => {
    const fault = faultOf(field, tidy);
    return fault ? [{ path: [reportPartOf(field), field.key], fault }] : [];
  });
}
