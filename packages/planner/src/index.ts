export { bestOrder, type Tour, type TourOrder } from './best-order';
export { UNREACHABLE, type Job, type Plan, type Problem, type Travel, type Vehicle } from './problem';
export { mend, solve } from './solve';
