import { hash } from 'node:crypto';
import { remembered } from '@roundbook/domain';
import type { Knex } from 'knex';
import type { Client, QueryArrayResult } from 'pg';
import { followsAFailure } from './explain-failure';
import type { Statement } from './statement';

export interface TransactionOptions {
  /** Plans each statement once for a connection. Only for work that finds a few rows by their keys. */
  reusePlans?: boolean;
}

const statementName = remembered((sql: string) => hash('sha1', sql));

/**
 * Statements started together, as in a `Promise.all`, share one round trip and still run one after another.
 * Knex's own transactions wait for each reply, and build a whole Knex instance each time.
 */
export class Transaction {
  private ended = false;
  private firstFailure: unknown;

  private constructor(
    readonly pool: Knex,
    private readonly connection: Client,
    private readonly options: TransactionOptions,
  ) {}

  static async run<Result>(
    pool: Knex,
    options: TransactionOptions,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const connection: Client = await pool.client.acquireConnection();
    const transaction = new Transaction(pool, connection, options);
    try {
      const [, result] = await Promise.all([transaction.send({ text: 'begin' }), work(transaction)]);
      // PostgreSQL answers the commit of a failed transaction by rolling it back.
      if ((await transaction.end('commit')) !== 'COMMIT') throw transaction.firstFailure;
      return result;
    } catch (error) {
      await transaction.end('rollback').catch(() => connection.end());
      throw followsAFailure(error) ? (transaction.firstFailure ?? error) : error;
    } finally {
      pool.client.releaseConnection(connection);
    }
  }

  send({ text, values }: Statement): Promise<QueryArrayResult> {
    this.joinNextTrip();
    this.pool.emit('query', { sql: text });
    const name = values && this.options.reusePlans ? statementName(text) : undefined;
    const result = this.connection.query({ text, values, name, rowMode: 'array' });
    result.catch(this.noteFailure);
    return result;
  }

  /** Makes a query built with Knex run in this transaction. */
  adopt<Query extends Knex.QueryBuilder | Knex.Raw>(query: Query): Query {
    const builder = query as Knex.QueryBuilder;
    builder
      .connection(this.connection)
      .on('query-error', this.noteFailure)
      .on('start', () => {
        this.joinNextTrip();
        if (this.options.reusePlans) builder.options({ name: statementName(builder.toSQL().sql) });
      });
    return query;
  }

  private readonly noteFailure = (error: unknown): void => {
    this.firstFailure ??= error;
  };

  private joinNextTrip(): void {
    // By now the connection may be serving another company.
    if (this.ended) throw new Error('A query came after the end of its transaction');
    const { stream } = this.connection.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }

  private async end(how: 'commit' | 'rollback'): Promise<string> {
    this.ended = true;
    return (await this.connection.query(how)).command;
  }
}
