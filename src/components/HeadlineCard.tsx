import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Divider } from './Divider';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

export interface Statistic {
  label: string;
  value: string;
  onPress?: () => void;
}

interface HeadlineCardProps extends Statistic {
  isNegative?: boolean;
  caption?: string;
  badge?: BadgeProps;
  /** A chart, drawn under the figure. */
  children?: ReactNode;
  statistics?: Statistic[];
}

function OptionalButton({ onPress, children }: { onPress?: () => void; children: ReactNode }) {
  if (!onPress)
    return (
      <Column accessible gap="none" style={styles.figure}>
        {children}
      </Column>
    );
  return (
    <Touchable onPress={() => onPress()} style={styles.figure}>
      {children}
    </Touchable>
  );
}

/** The main figure of a screen. */
export function HeadlineCard(props: HeadlineCardProps) {
  const { label, value, onPress, isNegative, caption, badge, children, statistics = [] } = props;
  return (
    <Card>
      <OptionalButton onPress={onPress}>
        <Row gap="xs" justify="space-between" style={styles.wrapped}>
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
          {badge && <Badge {...badge} />}
        </Row>
        <AppText
          variant="display"
          color={isNegative ? 'danger' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </OptionalButton>
      {children}
      {statistics.length > 0 && (
        <>
          <Divider />
          <Row
            align="flex-start"
            justify="space-between"
            style={[styles.wrapped, styles.statistics]}
          >
            {statistics.map(statistic => (
              <OptionalButton key={statistic.label} onPress={statistic.onPress}>
                <AppText variant="label" color="textMuted">
                  {statistic.label}
                </AppText>
                <AppText variant="heading">{statistic.value}</AppText>
              </OptionalButton>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  // The touch areas extend into the card's padding.
  statistics: { marginBottom: -spacing.sm, rowGap: 0 },
  wrapped: { flexWrap: 'wrap' },
});
