import type { ReactNode } from 'react';
import { ErrorState } from './error-state';
import { SkeletonCards } from './skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  loading?: ReactNode;
  children(data: Data): ReactNode;
}

/** Data that has loaded stays on screen when a later refetch fails. */
export function QueryView<Data>({
  query,
  loading = <SkeletonCards />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : loading;
}
