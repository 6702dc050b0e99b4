import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Column, Icon, Touchable } from '../../../components';
import { createThemedStyles } from '../../../context/ThemeContext';
import { radii, spacing } from '../../../theme';
import { getPlanNameKey, type PlanOffer } from '../plans';

interface PlanOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  isCurrent: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({ offer, isSelected, isCurrent, isDisabled, onPress }: PlanOptionProps) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const limits = [
    t('storeCount', { count: offer.storeLimit }),
    t('staffCount', { count: offer.staffLimit }),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textMuted'}
      />
      <Column gap="none" isFlexible>
        <View style={styles.titleLine}>
          <AppText variant="heading">{t(`plans.${getPlanNameKey(offer.id)}`)}</AppText>
          {isCurrent && <Badge label={t('subscription.current')} tone="success" />}
        </View>
        <AppText variant="caption" color="textMuted">
          {limits.join(' · ')}
        </AppText>
      </Column>
      <Column gap="none" align="flex-end">
        <AppText variant="title">{offer.formattedPrice}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('subscription.perMonth')}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
