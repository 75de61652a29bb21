export { bestOrder, EXACT_STOPS, type Tour } from './best-order';
export { UNREACHABLE, type Job, type Plan, type Problem, type Travel } from './problem';
export { mend, solve } from './solve';
