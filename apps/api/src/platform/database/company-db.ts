import type { Knex } from 'knex';
import { renameKeys, toCamelCase, toSnakeCase } from './naming';

type Bindings = Record<string, unknown>;

const BULK_ROWS = 200;

/** One transaction, confined to one company. Features reach the database through nothing else. */
export class CompanyDb {
  private readonly rowsAdded: Record<string, number> = {};

  constructor(
    private readonly transaction: Knex.Transaction,
    readonly companyId: string,
  ) {}

  /** A query on the company's rows of `name`, which may carry an alias: `'sites as s'`. */
  table(name: string): Knex.QueryBuilder {
    const [table, alias = table] = name.split(' as ');
    return this.transaction(name).where(
      `${alias}.${table === 'companies' ? 'id' : 'companyId'}`,
      this.scope(),
    );
  }

  /** A piece of SQL to use inside a `table` query. */
  raw(sql: string, bindings: readonly Knex.RawBinding[] = []): Knex.Raw {
    return this.transaction.raw(sql, bindings);
  }

  /** Runs SQL with `:name` bindings, `:companyId` among them. */
  async rows<Row>(sql: string, bindings: Bindings = {}): Promise<Row[]> {
    const result: { rows: object[] } = await this.bind(sql, bindings);
    return result.rows.map((row) => renameKeys(row, toCamelCase) as Row);
  }

  /** Like `rows`, through a cursor, for results too large to hold. */
  stream<Row>(sql: string, bindings: Bindings = {}): AsyncIterable<Row> {
    return this.bind(sql, bindings).stream({ batchSize: 1000 });
  }

  /** Any number of rows in one statement. The first row's keys name the columns. */
  async insertMany(table: string, rows: readonly object[], onConflict = ''): Promise<void> {
    if (rows.length === 0) return;
    const columns = columnsOf(rows[0]).join(', ');
    await this.rows(
      `insert into ${table} (${columns})
       select ${columns} from json_populate_recordset(cast(null as ${table}), :rows) ${onConflict}`,
      { rows: asJson(rows) },
    );
    const added = (this.rowsAdded[table] = (this.rowsAdded[table] ?? 0) + rows.length);
    if (added >= BULK_ROWS) await this.rows('select analyze_if_outgrown(:table, :added)', { table, added });
  }

  /** Gives each row, found by its id, its own values, in one statement. */
  async updateMany<Row extends { id: string }>(table: string, rows: readonly Row[]): Promise<void> {
    if (rows.length === 0) return;
    const changes = columnsOf(rows[0])
      .filter((column) => column !== '"id"')
      .map((column) => `${column} = given.${column}`);
    await this.rows(
      `update ${table} stored set ${changes.join(', ')}
       from json_populate_recordset(cast(null as ${table}), :rows) given
       where stored.company_id = :companyId and stored.id = given.id`,
      { rows: asJson(rows) },
    );
  }

  /** Waits for, then holds until the transaction ends, a lock that all processes share. */
  async lock(name: string, mode: 'exclusive' | 'shared' = 'exclusive'): Promise<void> {
    await this.rows(
      `select pg_advisory_xact_lock${mode === 'shared' ? '_shared' : ''}(hashtextextended(:key, 0))`,
      {
        key: `${this.companyId} ${name}`,
      },
    );
  }

  /** A subquery hides the id from the planner, which takes a company missing from its statistics for empty. */
  private scope(): Knex.Raw {
    return this.transaction.raw('(select cast(? as uuid))', [this.companyId]);
  }

  private bind(sql: string, bindings: Bindings): Knex.Raw {
    return this.transaction.raw(sql, { ...bindings, companyId: this.scope() });
  }
}

function columnsOf(row: object): string[] {
  return Object.keys(row).map((key) => `"${toSnakeCase(key)}"`);
}

function asJson(rows: readonly object[]): string {
  return JSON.stringify(rows.map((row) => renameKeys(row, toSnakeCase)));
}

export function inCompanyTransaction<Result>(
  pool: Knex,
  companyId: string,
  work: (db: CompanyDb) => Promise<Result>,
): Promise<Result> {
  return pool.transaction(async (transaction) => {
    // Both settings end with the transaction, so neither can leak through the pool.
    await transaction.raw(
      `select set_config('roundbook.company_id', ?, true), set_config('role', 'pg_database_owner', true)`,
      [companyId],
    );
    return work(new CompanyDb(transaction, companyId));
  });
}
