import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Card, IconTile, Row, type IconName } from '../../../components';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { spacing, type Tone } from '../../../theme';

/** Below this width, in units of the user's text size, four labels do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 360;

interface QuickActionProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function QuickAction({ label, icon, tone, onPress }: QuickActionProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <Card gap="sm" onPress={onPress} style={[styles.card, hasTwoRows && styles.wideCard]}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="captionStrong" align={hasTwoRows ? 'left' : 'center'} style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

export function QuickActions() {
  const { t } = useTranslation('home');
  const { navigate } = useRootNavigation();
  return (
    <Row gap="sm" align="stretch" style={styles.grid}>
      <QuickAction
        label={t('actions.newSale')}
        icon="receipt-outline"
        tone="primary"
        onPress={() => navigate('DocumentEditor', { type: 'sale' })}
      />
      <QuickAction
        label={t('actions.stockIn')}
        icon="download-outline"
        tone="success"
        onPress={() => navigate('DocumentEditor', { type: 'purchase' })}
      />
      <QuickAction
        label={t('actions.checkout')}
        icon="scan-outline"
        tone="info"
        onPress={() => navigate('Checkout')}
      />
      <QuickAction
        label={t('actions.stocktake')}
        icon="clipboard-outline"
        tone="warning"
        onPress={() => navigate('Stocktake')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  card: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
  },
  wideCard: {
    flexBasis: '40%',
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
