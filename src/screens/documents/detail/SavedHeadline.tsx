import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Column, Icon } from '../../../components';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { DocumentDetail } from '../../../services/documentQueries/getDocumentDetail';
import { radii, spacing } from '../../../theme';
import { usePartyBalanceText } from './usePartyBalanceText';

export function SavedHeadline({ detail: { summary, partyBalance } }: { detail: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const balanceText = usePartyBalanceText(summary, partyBalance, 'now');
  const caption = summary.type === 'order' ? t('saved.orderCaption') : balanceText;
  return (
    <Column align="center" style={styles.headline}>
      <View style={styles.circle}>
        <Icon name="checkmark" size={32} color="success" />
      </View>
      <Column gap="none">
        <AppText variant="title" role="heading" align="center">
          {t(`saved.types.${summary.type}`)}
        </AppText>
        {caption !== null && (
          <AppText variant="caption" color="textMuted" align="center">
            {caption}
          </AppText>
        )}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  headline: { paddingVertical: spacing.xs },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.successTint,
  },
}));
