import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { DetailSkeleton } from './Skeleton';

/** The part of a TanStack Query result that the loading and error states need. */
export interface QueryStatus<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryStatus<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({
  query,
  skeleton = <DetailSkeleton />,
  children,
}: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton;
}
