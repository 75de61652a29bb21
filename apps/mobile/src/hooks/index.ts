export { useDebounced } from './use-debounced';
export { useCanFitTable, useIsNarrow } from './use-effective-width';
export { useFormat } from './use-format';
export { useIsDesk } from './use-is-desk';
export { useIsOnline } from './use-is-online';
export { useIsPhone } from './use-is-phone';
export { useNow, useToday } from './use-now';
