export * from './absence-withdrawal';
export { parseCoordinate } from './coordinate';
export { isMapLink } from './map-link';
export * from './position';
export * from './template-resolution';
export * from './username';
