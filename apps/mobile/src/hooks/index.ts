export { useDebounced } from './use-debounced';
export { useFormat } from './use-format';
export { useIsDesk } from './use-is-desk';
export { useIsOnline } from './use-is-online';
export { useNow, useToday } from './use-now';
