import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { PrintContent } from '../../../printing/printLayout';
import type { CashCountReport } from '../../../services/cashCount/getCashSummary';
import { ShareSheet, usePrint } from '../../printing';
import { useCashLabels } from './useCashLabels';

function useCashCountContent(report: CashCountReport): PrintContent {
  const { t } = useTranslation(['checkout', 'common']);
  const { formatMoney, formatSignedMoney, formatDate, formatTime } = useFormatters();
  const { getMovementLabel, listDepositRows } = useCashLabels();
  const { document } = report;
  return {
    title: t('cashCount.title'),
    reference: document.number,
    stamp: report.isVoid ? t('common:statuses.void') : undefined,
    details: [
      {
        label: t('common:fields.date'),
        value: `${formatDate(document.businessDate, 'full')} ${formatTime(document.createdAt)}`,
      },
      { label: t('cashCount.drawer'), value: report.accountName },
      { label: t('cashCount.countedBy'), value: document.createdByName },
    ],
    totals: [
      { label: t('cashCount.float'), value: formatMoney(report.float) },
      ...report.movements.map(movement => ({
        label: getMovementLabel(movement),
        value: formatSignedMoney(movement.amount),
      })),
      { label: t('cashCount.expected'), value: formatMoney(report.expected), isStrong: true },
      { label: t('cashCount.counted'), value: formatMoney(report.counted) },
      {
        label: t('cashCount.difference'),
        value: formatSignedMoney(report.difference),
        isStrong: true,
      },
      ...listDepositRows(report),
    ],
    note: document.note,
  };
}

export function CashCountActions({ report }: { report: CashCountReport }) {
  const { t } = useTranslation(['checkout', 'common']);
  const { print } = usePrint();
  const content = useCashCountContent(report);
  const [isSharing, setIsSharing] = useState(false);
  return (
    <Row gap="sm">
      <IconButton
        icon="share-social-outline"
        label={t('common:share')}
        variant="tinted"
        size="button"
        onPress={() => setIsSharing(true)}
      />
      <Button
        isFlexible
        icon="print-outline"
        label={t('cashCount.print')}
        onPress={() => print({ content })}
      />
      {isSharing && <ShareSheet source={{ content }} onClose={() => setIsSharing(false)} />}
    </Row>
  );
}
