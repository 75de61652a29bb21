export * from './legs';
export * from './map';
