import type { ApiReply, Endpoints, RecordKind, RecordQuery, ValidRequestOf } from '@roundbook/contract';
import type { Knex } from 'knex';
import { checkVersion } from '../../../platform/app-error';
import type { Context } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import type { Handlers } from '../../../platform/http/handlers';
import { findRecord, searchRecords, type Listing } from './listing';
import { lockRecord, saveNextVersion } from './writing';

type EndpointsOf<Kind extends RecordKind> = Pick<
  Endpoints,
  `list${Kind}s` | `${'get' | 'create' | 'update' | 'archive' | 'restore' | 'delete'}${Kind}`
>;
type PartOf<Endpoint, Part extends string> =
  ValidRequestOf<Endpoint> extends Record<Part, infer Value> ? Value : never;
type Input<Kind extends RecordKind> = PartOf<Endpoints[`create${Kind}`], 'body'>;
type Change<Kind extends RecordKind> = Input<Kind> &
  PartOf<Endpoints[`update${Kind}`], 'body'> & { version: number };
type Query<Kind extends RecordKind> = PartOf<Endpoints[`list${Kind}s`], 'query'> & RecordQuery;
type Stored<Kind extends RecordKind> = ApiReply<`get${Kind}`> & { version: number };
interface OnOne {
  params: { id: string };
}

/** What sets one kind of record apart from the others. */
interface RecordDefinition<Kind extends RecordKind> {
  table: string;
  listing: Listing;
  /** Applies the list's own filters. */
  narrow?(rows: Knex.QueryBuilder, query: Query<Kind>): void;
  /** What a whole record holds beyond its line in the list. */
  details?(db: CompanyDb, id: string): Promise<Partial<Stored<Kind>>>;
  /** Refuses what the schema alone cannot, and gives the columns to write. */
  toRow(context: Context, input: Input<Kind>, before?: Stored<Kind>): object | Promise<object>;
  afterCreate?(context: Context, id: string, input: Input<Kind>): Promise<unknown>;
  afterUpdate?(context: Context, before: Stored<Kind>, change: Change<Kind>): Promise<unknown>;
  afterArchive?(context: Context, id: string): Promise<void>;
  beforeRestore?(db: CompanyDb, record: Stored<Kind>): Promise<void>;
  beforeDelete?(context: Context, id: string): Promise<void>;
  /** Follows every write, archiving and deleting included. */
  afterWrite?(context: Context): Promise<void>;
}

export function recordHandlers<Kind extends RecordKind>(
  kind: Kind,
  definition: RecordDefinition<Kind>,
): Handlers<EndpointsOf<Kind>> {
  const { table, listing } = definition;

  async function load(db: CompanyDb, id: string): Promise<Stored<Kind>> {
    return { ...(await findRecord<Stored<Kind>>(db, listing, id)), ...(await definition.details?.(db, id)) };
  }

  async function write(
    context: Context,
    id: string,
    change: (before: Stored<Kind>) => PromiseLike<unknown>,
  ): Promise<void> {
    await lockRecord(context.db, table, id);
    await change(await load(context.db, id));
    await definition.afterWrite?.(context);
  }

  async function create(context: Context, { body }: { body: Input<Kind> }): Promise<Stored<Kind>> {
    const [{ id }] = await context.db.table(table).insert(await definition.toRow(context, body), ['id']);
    await definition.afterCreate?.(context, id, body);
    await definition.afterWrite?.(context);
    return load(context.db, id);
  }

  async function update(
    context: Context,
    { params: { id }, body }: OnOne & { body: Change<Kind> },
  ): Promise<Stored<Kind>> {
    await write(context, id, async (before) => {
      checkVersion(before, body.version);
      await saveNextVersion(context.db, table, id, await definition.toRow(context, body, before));
      await definition.afterUpdate?.(context, before, body);
    });
    return load(context.db, id);
  }

  // No save carries `archived`, so this cannot be overwritten by one and leaves the version alone.
  const setArchived =
    (archived: boolean) =>
    async (context: Context, { params: { id } }: OnOne): Promise<Stored<Kind>> => {
      await write(context, id, async (before) => {
        if (!archived) await definition.beforeRestore?.(context.db, before);
        await context.db.table(table).where({ id }).update({ archived });
        if (archived) await definition.afterArchive?.(context, id);
      });
      return load(context.db, id);
    };

  const handlers: Record<string, unknown> = {
    [`list${kind}s`]: ({ db }: Context, { query }: { query: Query<Kind> }) =>
      searchRecords(db, listing, query, (rows) => definition.narrow?.(rows, query)),
    [`get${kind}`]: ({ db }: Context, { params }: OnOne) => load(db, params.id),
    [`create${kind}`]: create,
    [`update${kind}`]: update,
    [`archive${kind}`]: setArchived(true),
    [`restore${kind}`]: setArchived(false),
    [`delete${kind}`]: (context: Context, { params }: OnOne) =>
      write(context, params.id, async () => {
        await definition.beforeDelete?.(context, params.id);
        await context.db.table(table).where(params).delete();
      }),
  };
  return handlers as Handlers<EndpointsOf<Kind>>;
}
