import { remembered } from '@roundbook/domain';
import knex from 'knex';
import type { QueryArrayResult } from 'pg';
import { toCamelCase } from './naming';

export type Bindings = Record<string, unknown>;

export interface Statement {
  text: string;
  values?: unknown[];
}

const compiler = knex({ client: 'pg' });

/** Binding each name to itself makes Knex say which name each of `$1`, `$2`… stands for. */
const compile = remembered((sql: string) =>
  remembered((...names: string[]) =>
    compiler
      .raw(sql, Object.fromEntries(names.map((name) => [name, name])))
      .toSQL()
      .toNative(),
  ),
);

/** From SQL with `:name` bindings. */
export function toStatement(sql: string, bindings: Bindings): Statement {
  const { sql: text, bindings: names } = compile(sql)(...Object.keys(bindings));
  const values = (names as string[]).map((name) => {
    if (bindings[name] === undefined) throw new Error(`The binding :${name} is undefined in ${sql}`);
    return bindings[name];
  });
  return { text, values };
}

export function toRows<Row>({ fields, rows }: QueryArrayResult): Row[] {
  const names = fields.map(({ name }) => toCamelCase(name));
  // Copies of one object share its layout; a wide row built key by key becomes a slow dictionary.
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return rows.map((values) => {
    const row = { ...blank };
    names.forEach((name, column) => (row[name] = values[column]));
    return row as Row;
  });
}
