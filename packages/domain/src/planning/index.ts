export * from './days';
export * from './obstacles';
export * from './shift';
