export { useApi } from './api-context';
export { describeError, isUnreachable } from './errors';
export { useApiMutation, type ApiMutation } from './use-api-mutation';
export { useApiQuery } from './use-api-query';
export { usePagedQuery, type PagedEndpoint, type PagedItem, type PagedQuery } from './use-paged-query';
