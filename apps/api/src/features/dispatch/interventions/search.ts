import type {
  interventionEndpoints,
  InterventionStage,
  InterventionSummary,
  Page,
  ValidRequestOf,
} from '@roundbook/contract';
import { LIMITS, unique } from '@roundbook/domain';
import type { CompanyDb } from '../../../platform/database/company-db';
import { allOf, selectWork } from './queries';

type Query = ValidRequestOf<typeof interventionEndpoints.searchInterventions>['query'];

/** How many of the newest interventions are read before the indexes are asked. */
const RECENT_ROWS = 1000;

const TYPED_NUMBER = /^(?:#|n°\s*)?(\d{1,9})$/i;

const STAGES: Record<InterventionStage, string> = {
  draft: `i.status = 'draft'`,
  open: `i.status not in ('draft', 'done', 'cancelled')`,
  done: `i.status = 'done'`,
  cancelled: `i.status = 'cancelled'`,
};

const REFERENCE_MATCHES = `(i.reference_head ^@ fold(:search) or i.reference_tail ^@ reverse(fold(:search)))`;

/** SQL for whether `sites s` or its client holds the word. A join on clients would double the cost of the scan. */
function buildSiteMatchSql(wordBinding: string): string {
  return `(strpos(s.search_text, fold(:${wordBinding})) > 0 or s.client_id = any(array(
    select id from clients where company_id = :companyId and strpos(fold(name), fold(:${wordBinding})) > 0)))`;
}

function filtersOf({ stage, siteId, rolloutId }: Query): string {
  return allOf(
    'i.company_id = :companyId',
    stage && STAGES[stage],
    siteId && 'i.site_id = :siteId',
    rolloutId && 'i.rollout_id = :rolloutId',
  );
}

/**
 * The first `count` matches: the one with that very number, then the newest. Common words fill a page from
 * the newest rows alone; rare ones match few sites, whose interventions an index gives.
 */
async function matchingNumbers(db: CompanyDb, query: Query, count: number): Promise<number[]> {
  const words = Object.fromEntries(query.search.split(/\s+/).map((word, index) => [`word${index}`, word]));
  const siteMatches = Object.keys(words).map(buildSiteMatchSql).join(' and ');
  const filtered = `from interventions i where ${filtersOf(query)}`;
  const number = TYPED_NUMBER.exec(query.search)?.[1] ?? null;
  const newest = async (sql: string): Promise<number[]> => {
    const rows = await db.rows<{ number: number }>(`${sql} order by number desc limit :count`, {
      ...query,
      ...words,
      number,
      count,
    });
    return rows.map((row) => row.number);
  };

  const exact = number ? await newest(`select number ${filtered} and number = :number`) : [];
  const recent = await newest(
    `select number from (select * ${filtered} order by number desc limit ${RECENT_ROWS}) i
     join sites s on (s.company_id, s.id) = (i.company_id, i.site_id) where ${REFERENCE_MATCHES} or ${siteMatches}`,
  );
  if (recent.length === count) return unique([...exact, ...recent]);
  const indexed = await newest(
    `select number ${filtered} and ${REFERENCE_MATCHES}
     union
     select found.number from sites s,
       lateral (select number ${filtered} and i.site_id = s.id order by number desc limit :count) found
     where s.company_id = :companyId and ${siteMatches}`,
  );
  return unique([...exact, ...indexed]);
}

/** One more than the page holds, to tell whether another follows. */
async function numbersOnPage(db: CompanyDb, query: Query): Promise<number[]> {
  const { search, offset, limit } = query;
  if (search)
    return (await matchingNumbers(db, query, Math.min(offset + limit + 1, LIMITS.batchSize))).slice(offset);
  const rows = await db.rows<{ number: number }>(
    `select number from interventions i where ${filtersOf(query)} order by number desc limit :limit + 1 offset :offset`,
    query,
  );
  return rows.map(({ number }) => number);
}

export async function searchInterventions(db: CompanyDb, query: Query): Promise<Page<InterventionSummary>> {
  const numbers = await numbersOnPage(db, query);
  const items = await selectWork(db, 'i.number = any(:numbers) order by array_position(:numbers, i.number)', {
    numbers: numbers.slice(0, query.limit),
  });
  return { items, nextOffset: numbers.length > query.limit ? query.offset + query.limit : null };
}
