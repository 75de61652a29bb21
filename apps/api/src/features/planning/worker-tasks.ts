export { bestOrder } from '@roundbook/planner';
export { writeProposal } from './proposals/write-proposal';
export { loadPlanner, mendPlan, searchPlan } from './solving/search-tasks';
