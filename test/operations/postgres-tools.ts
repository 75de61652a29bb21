import { execFileSync } from 'node:child_process';

/** The backup command that the deployment guide gives. */
export function dump(databaseUrl: string, ...options: string[]): string {
  return execFileSync(
    'pg_dump',
    ['--enable-row-security', '--no-owner', '--no-privileges', ...options, databaseUrl],
    { encoding: 'utf8' },
  );
}

export function restore(databaseUrl: string, input: string): void {
  execFileSync('psql', ['--single-transaction', '-v', 'ON_ERROR_STOP=1', '-f', '-', databaseUrl], { input });
}
