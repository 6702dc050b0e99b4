import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useTheme } from '../../../context/ThemeContext';
import type { AgeingBuckets } from '../../../domain/ageing';
import { radii, spacing } from '../../../theme';
import { listAgeingSegments } from './listAgeingSegments';

const BAR_HEIGHT = 8;

export function AgeingBar({ ageing }: { ageing: AgeingBuckets }) {
  const { t } = useTranslation('contacts');
  const { formatMoney } = useFormatters();
  const { colors } = useTheme();
  const segments = listAgeingSegments(ageing);
  return (
    <Column gap="sm">
      <Row gap="xs" aria-hidden>
        {segments.map(({ name, amount, color }) => (
          <View
            key={name}
            style={[styles.segment, { flexGrow: amount, backgroundColor: colors[color] }]}
          />
        ))}
      </Row>
      <View style={styles.legend}>
        {segments.map(({ name, amount, color }) => (
          <Row key={name} gap="xs">
            <View style={[styles.segment, { backgroundColor: colors[color] }]} />
            <AppText variant="caption" color="textMuted">
              {`${t(`ageing.${name}`)} · ${formatMoney(amount)}`}
            </AppText>
          </Row>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
