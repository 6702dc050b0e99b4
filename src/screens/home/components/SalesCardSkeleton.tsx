import { Card, Skeleton } from '../../../components';

export function SalesCardSkeleton() {
  return (
    <Card>
      <Skeleton width="30%" height={10} />
      <Skeleton width="55%" height={34} />
      <Skeleton width="40%" />
      <Skeleton height={60} />
    </Card>
  );
}
