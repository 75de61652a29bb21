import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase } from '../../dev/postgres';

export interface ThrowAwayDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createThrowAwayDatabase(): Promise<ThrowAwayDatabase> {
  const name = `roundbook_test_${randomBytes(6).toString('hex')}`;
  return { url: await createDatabase(name), drop: () => dropDatabase(name) };
}
