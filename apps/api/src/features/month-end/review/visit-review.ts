import {
  REVIEW_ACTIONS,
  type ReviewAction,
  type ReviewDecision,
  type VisitReview,
} from '@roundbook/contract';
import { dateIn, startOfMonth, visitsOverlap } from '@roundbook/domain';
import { found } from '../../../platform/app-error';
import { audit } from '../../../platform/audit';
import type { Context } from '../../../platform/context';
import type { CompanyDb } from '../../../platform/database/company-db';
import { closedMonths } from '../closing/closed-months';
import { entriesOf } from '../entries/queries';
import type { StoredEntry } from '../entries/stored-entry';
import { visitFacts, type VisitFacts } from './review-items';

type DecisionDetails = Partial<Pick<ReviewDecision, 'reason' | 'before' | 'after'>> & Record<string, unknown>;

export function recordDecisions(
  context: Context,
  action: ReviewAction,
  decisions: (DecisionDetails & { visitId: string })[],
): Promise<void> {
  return audit(
    context,
    decisions.map(({ visitId, ...details }) => ({ action, subjectId: visitId, details })),
  );
}

async function decisionsAbout(db: CompanyDb, visitId: string): Promise<ReviewDecision[]> {
  const entries = await db.rows<
    Pick<ReviewDecision, 'action' | 'at' | 'byName'> & { details: DecisionDetails }
  >(
    `select a.action, a.at, a.details, u.display_name as by_name
     from audit_entries a join users u on u.company_id = a.company_id and u.id = a.by_user_id
     where a.company_id = :companyId and a.subject_id = :visitId and a.action = any(:actions)
     order by a.sequence desc`,
    { visitId, actions: REVIEW_ACTIONS },
  );
  return entries.map(({ details, ...entry }) => ({
    reason: '',
    before: {},
    after: {},
    ...details,
    ...entry,
  }));
}

async function overlapsWith(db: CompanyDb, entry: StoredEntry): Promise<VisitReview['overlaps']> {
  const nearby = await db.rows<VisitReview['overlaps'][number]>(
    `select e.id as visit_id, i.number, e.travelling_at, e.ended_at
     from time_entries e join interventions i on i.company_id = e.company_id and i.id = e.intervention_id
     where e.company_id = :companyId and e.user_id = :userId and e.ended_date >= :workDate and e.work_date <= :endedDate
     order by e.travelling_at`,
    { ...entry },
  );
  return nearby.filter((other) => visitsOverlap(entry, { ...other, id: other.visitId }));
}

async function countStatusEvents(db: CompanyDb, { interventionId, visitId }: VisitFacts): Promise<number> {
  const [{ count }] = await db.table('status_events').where({ interventionId, visitId }).count();
  return Number(count);
}

export async function visitReview(context: Context, visitId: string): Promise<VisitReview> {
  const { db, company } = context;
  const facts = found((await visitFacts(context, [visitId])).at(0));
  const entry = (await entriesOf(db, [visitId])).at(0) ?? null;
  const decisions = await decisionsAbout(db, visitId);
  const managerEditCount = decisions.filter(({ action }) => action.startsWith('visit.')).length;
  const endedDate = entry?.endedDate ?? (facts.endedAt && dateIn(facts.endedAt, company.timeZone));
  return {
    ...facts,
    entry,
    decisions,
    // A tap that arrives while a manager is deciding must cause a conflict too.
    version: 1 + managerEditCount + (await countStatusEvents(db, facts)),
    overlaps: entry?.flags.includes('overlap') ? await overlapsWith(db, entry) : [],
    monthClosed: endedDate ? (await closedMonths(db)).has(startOfMonth(endedDate)) : false,
  };
}
