export * from './assignment-checks';
export * from './deploy-checks';
export * from './insertion';
export * from './ranking';
export * from './round-schedule';
export * from './sla-deadline';
export * from './stages';
export * from './workload';
