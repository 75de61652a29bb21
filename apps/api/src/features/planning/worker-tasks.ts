export { bestOrder } from '@roundbook/planner';
export { writeProposal } from './proposals/write-proposal';
export { mendPlan, searchPlan } from './solving/search-tasks';
