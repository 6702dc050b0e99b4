import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Badge, BarChart, Card, Column, Row, Touchable } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { BusinessDate, Rate } from '../../../domain/units';
import { useLedger } from '../../../hooks/useLedger';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useToday } from '../../../hooks/useToday';
import type { HomeFigures } from '../../../services/home/getHomeFigures';

const RATE_PER_PERCENT = 100;

function WeeklyChangeBadge({ change, today }: { change: Rate; today: BusinessDate }) {
  const { t } = useTranslation('home');
  const { formatDate, formatRate } = useFormatters();
  const values = {
    rate: formatRate(Math.round(Math.abs(change) / RATE_PER_PERCENT) * RATE_PER_PERCENT),
    weekday: formatDate(today, 'longWeekday'),
  };
  if (change < 0) return <Badge tone="neutral" label={t('sales.down', values)} />;
  return <Badge tone="success" label={t('sales.up', values)} />;
}

interface SalesCardProps {
  figures: HomeFigures;
  /** Null in a shop that has only one store. */
  storeName: string | null;
}

export function SalesCard({ figures, storeName }: SalesCardProps) {
  const { t } = useTranslation(['home', 'common']);
  const { formatMoney, formatDate, formatRelativeDate } = useFormatters();
  const navigation = useRootNavigation();
  const { storeId } = useLedger().actor;
  const today = useToday();
  const { netSales, saleCount, grossProfit, weeklyChange, days } = figures;

  function openSales(date: BusinessDate) {
    navigation.navigate('DocumentList', {
      title: t('sales.listTitle', { date: formatRelativeDate(date) }),
      filter: { types: ['sale', 'saleReturn'], dateRange: { from: date, to: date }, storeId },
    });
  }

  const captions: string[] = [t('sales.count', { count: saleCount })];
  if (storeName !== null) captions.unshift(storeName);
  if (saleCount > 0 && grossProfit !== null) {
    captions.push(t('sales.profit', { amount: formatMoney(grossProfit) }));
  }
  const bars = days.map(day => ({
    label: day.businessDate === today ? t('common:today') : formatDate(day.businessDate, 'weekday'),
    value: day.netSales,
    accessibilityLabel: `${formatRelativeDate(day.businessDate)}: ${formatMoney(day.netSales)}`,
  }));

  return (
    <Card>
      <Touchable onPress={() => openSales(today)}>
        <Column gap="none">
          <Row gap="xs" justify="space-between" style={styles.heading}>
            <AppText variant="label" color="textMuted">
              {t('sales.title')}
            </AppText>
            {weeklyChange !== null && <WeeklyChangeBadge change={weeklyChange} today={today} />}
          </Row>
          <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(netSales)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {captions.join(' · ')}
          </AppText>
        </Column>
      </Touchable>
      {days.some(day => day.netSales !== 0) && (
        <BarChart
          bars={bars}
          height={48}
          onBarPress={index => openSales(days[index]?.businessDate ?? today)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { flexWrap: 'wrap' } });
