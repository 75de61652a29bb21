import type { Wording } from '@roundbook/contract';
import { DatabaseError } from 'pg';
import { AppError, invalidField } from '../app-error';
import { toCamelCase } from './naming';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const DEADLOCK = '40P01';
const LOCK_NOT_AVAILABLE = '55P03';
const IN_FAILED_TRANSACTION = '25P02';

// PostgreSQL's codes for a lost connection, a lack of resources, a shutdown and a standby, then Node's.
const OUTAGE_CODE = /^(08|53|57P|25006|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;
// pg and Knex give these no code.
const OUTAGE_MESSAGE = /Connection terminated|not queryable|timeout expired|Timeout acquiring a connection/;

const UNKNOWN: Wording = { en: 'This does not exist', fr: 'Cet élément n’existe pas' };
const TAKEN: Wording = { en: 'This is already in use', fr: 'Cette valeur est déjà utilisée' };

export function isDeadlock(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === DEADLOCK;
}

export function isLockTimeout(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === LOCK_NOT_AVAILABLE;
}

/** The statement was refused only because an earlier one had failed. */
export function followsAFailure(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === IN_FAILED_TRANSACTION;
}

export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = error as Partial<NodeJS.ErrnoException>;
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

/** The caller's mistake behind a broken constraint. A unique one is named `<table>_<field>_key`. */
export function explainViolation(error: unknown, deleting: boolean): AppError | undefined {
  if (!(error instanceof DatabaseError)) return undefined;
  const { code, table = '', constraint = '', column } = error;
  if (code === UNIQUE_VIOLATION) {
    return invalidField(
      toCamelCase(
        constraint
          .slice(table.length + 1)
          .replace(/_key$/, '')
          .replace('pkey', 'id'),
      ),
      TAKEN,
    );
  }
  if (code !== FOREIGN_KEY_VIOLATION) return undefined;
  if (deleting) return new AppError('inUse');
  return invalidField(toCamelCase(column ?? /([a-z]+_id)_fkey$/.exec(constraint)?.[1] ?? 'id'), UNKNOWN);
}
