export * from './report-content';
export * from './signature';
export * from './status-order';
export * from './tap-time';
export * from './visit-progress';
