export { PinMap } from './pin-map';
export type { MapPin } from './types';
export { PinFace } from './pin-face';
