export { ImportScreen } from './import-screen';
export { NewRolloutScreen } from './new-rollout-screen';
export { RecurringPlanScreen } from './recurring-plan-screen';
export { RecurringPlansScreen } from './recurring-plans-screen';
export { RolloutScreen } from './rollout-screen';
export { RolloutsScreen } from './rollouts-screen';
