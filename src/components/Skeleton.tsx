import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { Card, RowGroup } from './Card';
import { Column, Row } from './Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

export function Skeleton({ width = '100%', height = 14, radius = 'badge' }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.border }} />
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={{ paddingVertical: spacing.md }}>
            <Skeleton width={sizes.tile} height={sizes.tile} radius="tile" />
            <Column gap="sm" isFlexible>
              <Skeleton width="70%" />
              <Skeleton width="45%" height={10} />
            </Column>
            <Skeleton width={56} />
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

/** A headline figure above a few rows, the shape of most detail screens. */
export function DetailSkeleton() {
  return (
    <Column>
      <Card>
        <Skeleton width="30%" height={10} />
        <Skeleton width="55%" height={34} />
        <Skeleton width="40%" />
      </Card>
      <ListSkeleton rowCount={3} />
    </Column>
  );
}
