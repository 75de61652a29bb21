import { LIMITS, MANAGERS, OFFICE, type Role } from '@roundbook/domain';
import { z } from 'zod';
import type { Endpoint } from '../endpoint';
import type { Topic } from '../live';
import { byId, id, idList, pageOf, queryFlag, searchQuery, version } from '../primitives';

/** The kinds of configuration record, which are all listed, edited, archived and deleted alike. */
export type RecordKind = 'Skill' | 'Service' | 'Client' | 'Contract' | 'Site' | 'Template';

export const storedRecord = z.object({ id, version, archived: z.boolean() });

/** Ids in a query string, separated by commas. */
export const queryIds = z
  .union([z.array(z.string()), z.string().transform((ids) => ids.split(',').filter(Boolean))])
  .pipe(idList(LIMITS.pageSize));

export const recordQuery = searchQuery.extend({
  archived: queryFlag.default(false).describe('Lists the archived records in place of the current ones'),
  ids: queryIds.optional().describe('Only these, archived or not'),
});
export type RecordQuery = z.output<typeof recordQuery>;

interface RecordSchemas {
  query: z.ZodObject;
  /** What a list holds. Dispatchers read every list, so it has no rates. */
  summary: z.ZodType;
  record: z.ZodType;
  create: z.ZodType;
  update: z.ZodType;
}

type Declared<Parts> = Pick<Endpoint, 'method' | 'path' | 'summary' | 'reads' | 'changes'> & {
  roles: readonly Role[];
} & Parts;
type OnOne<Parts = unknown> = Declared<{ params: typeof byId } & Parts>;

type RecordEndpoints<Kind extends RecordKind, Schemas extends RecordSchemas> = Record<
  `list${Kind}s`,
  Declared<{ query: Schemas['query']; response: ReturnType<typeof pageOf<Schemas['summary']>> }>
> &
  Record<`create${Kind}`, Declared<{ body: Schemas['create']; response: Schemas['record'] }>> &
  Record<`update${Kind}`, OnOne<{ body: Schemas['update']; response: Schemas['record'] }>> &
  Record<`${'get' | 'archive' | 'restore'}${Kind}`, OnOne<{ response: Schemas['record'] }>> &
  Record<`delete${Kind}`, OnOne>;

interface RecordOptions {
  /** Who may open, create and edit a record. Only managers archive and delete. */
  editors?: readonly Role[];
  /** Other topics that show in a record, such as the name of its client. */
  shows?: readonly Topic[];
}

/** For `Skill`: listSkills, getSkill, createSkill, updateSkill, archiveSkill, restoreSkill and deleteSkill. */
export function recordEndpoints<Kind extends RecordKind, Schemas extends RecordSchemas>(
  kind: Kind,
  { query, summary, record, create, update }: Schemas,
  { editors = MANAGERS, shows = [] }: RecordOptions = {},
): RecordEndpoints<Kind, Schemas> {
  const noun = kind.toLowerCase() as Lowercase<RecordKind>;
  const topic: Topic = `${noun}s`;
  const all = { path: `/${topic}` };
  const one = { path: `/${topic}/:id`, params: byId };
  const read = { method: 'GET', roles: editors, reads: [topic, ...shows] } as const;
  const write = { method: 'POST', roles: editors, response: record, changes: [topic] } as const;
  const shelve = { ...write, params: byId, roles: MANAGERS };

  const declared: Record<string, Endpoint> = {
    [`list${kind}s`]: {
      ...read,
      ...all,
      summary: `Search ${topic}, ignoring case and accents`,
      roles: OFFICE,
      query,
      response: pageOf(summary),
    },
    [`get${kind}`]: { ...read, ...one, summary: `One ${noun}`, response: record },
    [`create${kind}`]: { ...write, ...all, summary: `Create a ${noun}`, body: create },
    [`update${kind}`]: { ...write, ...one, method: 'PUT', summary: `Change a ${noun}`, body: update },
    [`archive${kind}`]: { ...shelve, path: `${one.path}/archive`, summary: `Archive a ${noun}` },
    [`restore${kind}`]: { ...shelve, path: `${one.path}/restore`, summary: `Restore an archived ${noun}` },
    [`delete${kind}`]: {
      ...one,
      method: 'DELETE',
      summary: `Delete a ${noun} that nothing refers to`,
      roles: MANAGERS,
      changes: [topic],
    },
  };
  return declared as RecordEndpoints<Kind, Schemas>;
}
