import type { Language } from '@roundbook/domain';
import type { z } from 'zod';

/** One message in every language, with `{{name}}` where a value goes. */
export type Wording = Record<Language, string>;

type Values = Record<string, unknown>;

/** What is wrong with one input. The app and the server each put it into the reader's language. */
export interface Problem {
  wording: Wording;
  values: Values;
}

/** The options of a `refine` or an `addIssue` that words its own message. */
export function says(wording: Wording, values: Values = {}): { params: Problem } {
  return { params: { wording, values } };
}

export const REQUIRED: Wording = { en: 'Required', fr: 'Obligatoire' };
export const NOT_A_NUMBER: Wording = { en: 'Enter a number', fr: 'Saisissez un nombre' };
const INVALID: Wording = { en: 'Not a valid value', fr: 'Valeur non valide' };
const WRONG_TYPE: Wording = { en: 'Must be of type {{expected}}', fr: 'Doit être de type {{expected}}' };
const NOT_WHOLE: Wording = { en: 'Enter a whole number', fr: 'Saisissez un nombre entier' };
const NOT_LISTED: Wording = { en: 'Must be one of: {{options}}', fr: 'Valeurs possibles\u00a0: {{options}}' };

const FORMATS: Record<string, Wording> = {
  date: { en: 'Must be a real date, as YYYY-MM-DD', fr: 'Doit être une date réelle, au format AAAA-MM-JJ' },
  datetime: {
    en: 'Must be a time with its offset, such as 2027-03-27T10:00:00+01:00',
    fr: 'Doit être une heure avec son décalage, comme 2027-03-27T10:00:00+01:00',
  },
  time: { en: 'Must be a time, as HH:MM', fr: 'Doit être une heure, au format HH:MM' },
  uuid: { en: 'Must be an id (UUID)', fr: 'Doit être un identifiant (UUID)' },
};

const TOO_SMALL: Record<string, Wording> = {
  string: { en: 'Use at least {{limit}} characters', fr: '{{limit}} caractères au minimum' },
  array: { en: 'Choose at least {{limit}}', fr: 'Choisissez-en au moins {{limit}}' },
  number: { en: 'Must be {{limit}} or more', fr: '{{limit}} au minimum' },
  exclusive: { en: 'Must be more than {{limit}}', fr: 'Doit dépasser {{limit}}' },
};

const TOO_BIG: Record<string, Wording> = {
  string: { en: 'Use at most {{limit}} characters', fr: '{{limit}} caractères au maximum' },
  array: { en: 'At most {{limit}} are allowed', fr: '{{limit}} éléments au maximum' },
  number: { en: 'Must be {{limit}} or less', fr: '{{limit}} au maximum' },
};

/** Turns a zod issue into plain words. Call it from the `error` option of `parse`. */
export function describeIssue(issue: z.core.$ZodRawIssue): Problem {
  if (issue.code === 'custom' && issue.params?.wording) return issue.params as Problem;
  if (issue.input === undefined || issue.input === null || issue.input === '') return says(REQUIRED).params;
  switch (issue.code) {
    case 'invalid_type':
      return says({ int: NOT_WHOLE, number: NOT_A_NUMBER }[issue.expected as string] ?? WRONG_TYPE, {
        expected: issue.expected,
      }).params;
    case 'invalid_format':
      return says(FORMATS[issue.format] ?? INVALID).params;
    case 'invalid_value':
      return says(NOT_LISTED, { options: issue.values.join(', ') }).params;
    case 'too_small':
      return says(TOO_SMALL[issue.inclusive === false ? 'exclusive' : issue.origin] ?? TOO_SMALL.number, {
        limit: issue.minimum,
      }).params;
    case 'too_big':
      return says(TOO_BIG[issue.origin] ?? TOO_BIG.number, { limit: issue.maximum }).params;
    default:
      return says(INVALID).params;
  }
}
