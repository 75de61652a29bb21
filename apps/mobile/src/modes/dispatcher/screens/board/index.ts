// One entry, so that the parts these screens share load with them and not at sign-in.
export { AssignScreen } from './assign-screen';
export { AutoPlanScreen } from './auto-plan-screen';
export { BoardScreen } from './board-screen';
export { LiveScreen } from './live-screen';
export { RoundScreen } from './round-screen';
