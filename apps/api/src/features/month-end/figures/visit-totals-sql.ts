import { IN_REVIEW } from '../entries/stored-entry';
import { ENDED_IN_PERIOD } from './period-sql';

type Aggregate = (expression: string) => string;

const sum: Aggregate = (expression) => `sum(${expression})`;
const max: Aggregate = (expression) => `max(${expression})`;
const boolOr: Aggregate = (expression) => `bool_or(${expression})`;
const latest: Aggregate = (expression) => `(array_agg(${expression} order by e.ended_at desc, e.id))[1]`;
const decimalSum: Aggregate = (expression) => `cast(sum(cast(${expression} as numeric)) as float)`;

/** Each column's value for one row of `time_entries e`, and the aggregate that combines several. */
const COLUMNS: [name: string, expression: string, aggregate: Aggregate][] = [
  ['visits', '1', sum],
  ['last_visit_id', 'e.id', latest],
  ['user_id', 'e.user_id', latest],
  ['contract_id', 'e.contract_id', latest],
  ['outcome', 'e.outcome', latest],
  ['ended_date', 'e.ended_date', max],
  ['done_at', `case when e.outcome = 'done' then e.ended_at end`, max],
  ['sla_met', 'e.sla_met', boolOr],
  ['onsite_min', `case when e.outcome = 'done' then e.onsite_min end`, sum],
  ['travel_min', 'e.travel_min', sum],
  ['work_min', 'e.work_min', sum],
  ['overtime_min', 'e.overtime_min', sum],
  ['km', 'e.km', decimalSum],
  ['labour', 'e.labour', sum],
  ['overtime_premium', 'e.overtime_premium', sum],
  ['travel', 'e.travel', sum],
  ['billable', 'e.billable', sum],
  ['subcontract_cost', 'e.subcontract_cost', sum],
  ['in_review', IN_REVIEW, boolOr],
];

const SINGLE_VISIT = COLUMNS.map(([name, expression]) => `${expression} as ${name}`).join(', ');
const AGGREGATED_VISITS = COLUMNS.map(([, expression, aggregate]) => aggregate(expression)).join(', ');

/**
 * The totals of the period's visits, for each intervention that meets `condition`. Only one with an incomplete
 * visit can have several, so the others skip the sort and the aggregates.
 */
export function buildVisitTotalsSql(condition: string): string {
  const entries = `time_entries e where ${ENDED_IN_PERIOD} and ${condition}`;
  const incompleteIds = `select e.intervention_id from ${entries} and e.outcome <> 'done'`;
  return `
    select e.intervention_id, ${SINGLE_VISIT} from ${entries} and e.intervention_id not in (${incompleteIds})
    union all
    select e.intervention_id, ${AGGREGATED_VISITS} from ${entries} and e.intervention_id in (${incompleteIds})
    group by e.intervention_id`;
}
