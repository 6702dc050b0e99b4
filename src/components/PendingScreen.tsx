import { QueryState, type QueryStatus } from './QueryState';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';

/** A screen whose `query` has no data yet: its skeleton, or its error with Retry. */
export function PendingScreen({
  query,
  ...headerProps
}: ScreenHeaderProps & { query: QueryStatus }) {
  return (
    <Screen {...headerProps}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
