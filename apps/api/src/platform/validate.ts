import { describeIssue, type Problem, type Wording } from '@roundbook/contract';
import { LIMITS } from '@roundbook/domain';
import type { z } from 'zod';
import { AppError, invalidField } from './app-error';

const MOST_PROBLEMS = 50;

const UNSTORABLE: Wording = {
  en: 'This holds a character that cannot be stored',
  fr: 'Ce texte contient un caractère impossible à enregistrer',
};
const TOO_DEEP: Wording = {
  en: 'Nested deeper than {{limit}} levels',
  fr: 'Imbrication de plus de {{limit}} niveaux',
};
const TOO_MANY: Wording = {
  en: 'A list holds at most {{limit}} items',
  fr: 'Une liste compte au plus {{limit}} éléments',
};

/** Refuses what no schema should have to walk, and what PostgreSQL cannot hold: NUL and half an emoji. */
function checkShape(value: unknown, path: string[]): void {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw invalidField(path.join('.'), UNSTORABLE);
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= LIMITS.jsonDepth)
    throw invalidField(path.join('.'), TOO_DEEP, { limit: LIMITS.jsonDepth });
  const keys = Object.keys(value);
  if (keys.length > LIMITS.importRows)
    throw invalidField(path.join('.'), TOO_MANY, { limit: LIMITS.importRows });
  for (const key of keys) {
    checkShape(key, path);
    checkShape(value[key as keyof object], [...path, key]);
  }
}

export function validate<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  checkShape(input, []);
  // zod keeps only text for an issue, so each message is an index into this list.
  const problems: Problem[] = [];
  const result = schema.safeParse(input, {
    error: (issue) => String(problems.push(describeIssue(issue)) - 1),
  });
  if (result.success) return result.data;
  const fields = result.error.issues
    .slice(0, MOST_PROBLEMS)
    .map(({ path, message }) => ({ path: path.join('.'), ...problems[Number(message)] }));
  throw new AppError('invalidInput', {}, fields);
}
