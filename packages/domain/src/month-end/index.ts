export * from './kpis';
export * from './money';
export * from './periods';
export * from './pricing';
export * from './rates';
export * from './review-flags';
export * from './visit-times';
export * from './work-day';
