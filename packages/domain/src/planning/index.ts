export * from './obstacles';
export * from './shift';
