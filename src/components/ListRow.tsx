import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  titleBadge?: BadgeProps;
  /** A string, or nested AppText spans. */
  subtitle?: ReactNode;
  /** An IconTile or Avatar. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  isValueStruckThrough?: boolean;
  valueCaption?: string;
  badge?: BadgeProps;
  /** A control of its own, such as a Stepper. It sits outside the row's touch area. */
  trailing?: ReactNode;
  /** Drawn under the text, such as a ProgressBar. */
  children?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio option, with a check mark when true. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

function RowContent(props: ListRowProps) {
  const { title, titleBadge, subtitle, value, valueCaption, badge } = props;
  return (
    <>
      {props.leading}
      <View style={styles.body}>
        <View style={styles.columns}>
          <View style={styles.text}>
            <View style={styles.titleLine}>
              <AppText
                variant="bodyStrong"
                color={props.titleColor}
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </AppText>
              {titleBadge && (
                <View>
                  <Badge {...titleBadge} />
                </View>
              )}
            </View>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="textMuted" numberOfLines={3}>
                {subtitle}
              </AppText>
            )}
          </View>
          {Boolean(value ?? valueCaption ?? badge) && (
            <View style={styles.figures}>
              {Boolean(value) && (
                <AppText
                  variant="amount"
                  color={props.valueColor}
                  align="right"
                  isStruckThrough={props.isValueStruckThrough}
                >
                  {value}
                </AppText>
              )}
              {Boolean(valueCaption) && (
                <AppText variant="caption" color="textMuted" align="right">
                  {valueCaption}
                </AppText>
              )}
              {badge && <Badge {...badge} />}
            </View>
          )}
        </View>
        {props.children}
      </View>
      {props.isSelected && <Icon name="checkmark-circle" color="primary" />}
      {props.hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
}

export function ListRow(props: ListRowProps) {
  const { onPress, isSelected } = props;
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          aria-label={props.accessibilityLabel}
          disabled={props.isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View style={styles.content}>
          <RowContent {...props} />
        </View>
      )}
      {props.trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: spacing.sm },
  // Figures that would squeeze the text below its basis move to a line of their own.
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
});
