import { parseArgs } from 'node:util';
import type { z } from 'zod';
import type { OperatorServices } from '../features/access/operator-tasks';
import { AppError } from '../platform/app-error';
import { readConfig } from '../platform/config';
import { connectDatabase } from '../platform/database/connect';
import { explainViolation } from '../platform/database/explain-failure';
import { migrate } from '../platform/database/migrate';
import { createLogger } from '../platform/logger';
import { OperatorError, runAsProgram } from '../platform/operator-error';
import { createPasswords } from '../platform/passwords';
import { translate } from '../platform/translate';
import { validate } from '../platform/validate';

interface PasswordCommand<Flags extends z.ZodObject> {
  usage: string;
  flags: Flags;
  run(services: OperatorServices, flags: z.output<Flags>): Promise<string>;
}

function inPlainWords(error: unknown, usage: string): unknown {
  const refusal = error instanceof AppError ? error : explainViolation(error, false);
  const lines = refusal?.fields.map(
    ({ path, wording, values }) => `--${path}: ${translate('en', wording, values)}`,
  );
  const { code, message } = error as NodeJS.ErrnoException;
  if (!lines && !code?.startsWith('ERR_PARSE_ARGS')) return error;
  return new OperatorError([...(lines ?? [message]), `Usage: ${usage}`].join('\n'));
}

/** A command that ends by printing an admin's one-time password, alone on the last line. */
export function runPasswordCommand<Flags extends z.ZodObject>({
  usage,
  flags,
  run,
}: PasswordCommand<Flags>): void {
  async function main(): Promise<void> {
    const options = Object.fromEntries(
      Object.keys(flags.shape).map((name) => [name, { type: 'string' as const }]),
    );
    const given = validate(flags, parseArgs({ options }).values);
    const { databaseUrl, poolSize } = readConfig(process.env);
    const pool = await connectDatabase(databaseUrl, poolSize, createLogger('error'));
    await migrate(pool);
    const password = await run({ pool, passwords: createPasswords() }, given);
    await pool.destroy();
    console.log(
      `Sign in with company code "${given.code}", username "${given.admin}" and this one-time password:\n${password}`,
    );
  }
  runAsProgram(() => main().catch((error: unknown) => Promise.reject(inPlainWords(error, usage))));
}
