import { QueryState, Screen } from '../../../components';
import type { QueryStatus } from '../../../components/QueryState';
import type { ScreenHeaderProps } from '../../../components/ScreenHeader';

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
