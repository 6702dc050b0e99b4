import { Card, ListSkeleton, Skeleton } from '../../../components';
import { QuickActions } from './QuickActions';

/** The quick actions need no data, so a sale can start before Home has loaded. */
export function HomeSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="30%" height={10} />
        <Skeleton width="55%" height={34} />
        <Skeleton width="40%" />
        <Skeleton height={60} />
      </Card>
      <QuickActions />
      <ListSkeleton rowCount={3} />
    </>
  );
}
