import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Column, Icon, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { toRateOff } from '../../../domain/memberDiscount';
import type { MemberCard } from '../../../services/members/memberQueries';
import { radii, spacing } from '../../../theme';

function CardFigure({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="none" isFlexible accessible>
      <AppText variant="label" color="onAccentMuted">
        {label}
      </AppText>
      <AppText variant="amount" color="onAccent">
        {value}
      </AppText>
    </Column>
  );
}

export function MemberCardFace({ member }: { member: MemberCard }) {
  const { t } = useTranslation(['members', 'common']);
  const { formatMoney, formatCount, formatRate } = useFormatters();
  const styles = useStyles();
  const rateOff = toRateOff(member.discountRate);
  return (
    <View style={styles.card}>
      <View style={styles.circle} />
      <Row align="flex-start">
        <Column gap="none" isFlexible accessible>
          <AppText variant="label" color="onAccentMuted">
            {t('storedValue')}
          </AppText>
          <AppText variant="display" color="onAccent" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(member.storedValue)}
          </AppText>
        </Column>
        <Icon name="card-outline" size={28} color="onAccent" />
      </Row>
      <Row align="flex-start">
        <CardFigure label={t('card')} value={member.cardNumber} />
        <CardFigure label={t('points')} value={formatCount(member.points)} />
        <CardFigure
          label={t('common:fields.discount')}
          value={rateOff > 0 ? t('rateOff', { rate: formatRate(rateOff) }) : t('noDiscount')}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xl,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.buttonBackground,
  },
  circle: {
    position: 'absolute',
    top: -96,
    right: -64,
    width: 190,
    height: 190,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
}));
