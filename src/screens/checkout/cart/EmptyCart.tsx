import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Column, EmptyState, IconTile } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useAppSelector } from '../../../features/store';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { isDocumentVoid } from '../../../services/documents/getDocuments';
import { PrintJobCard } from '../../printing';

/** After a sale, keeps its change in view until the next customer's first item. */
export function EmptyCart() {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatters();
  const navigation = useRootNavigation();
  const lastSale = useAppSelector(state => state.cart.lastSale);
  const { data: isVoid } = useLedgerQuery(
    ['isVoid', lastSale?.documentId],
    async ledger => lastSale !== null && isDocumentVoid(ledger, lastSale.documentId),
  );
  if (!lastSale || isVoid) {
    return (
      <EmptyState
        icon="cart-outline"
        title={t('cart.emptyTitle')}
        message={t('cart.emptyMessage')}
      />
    );
  }

  const { documentId, total, change } = lastSale;
  return (
    <>
      <Card gap="sm">
        <Column align="center" gap="sm">
          <IconTile icon="checkmark" tone="success" size={56} />
          <AppText variant="title" role="heading" align="center">
            {t('lastSale.title')}
          </AppText>
          {change > 0 && (
            <AppText variant="display" color="success" align="center">
              {t('lastSale.change', { amount: formatMoney(change) })}
            </AppText>
          )}
          <AppText color="textMuted" align="center">
            {t('lastSale.message', { amount: formatMoney(total) })}
          </AppText>
        </Column>
        <Button
          variant="text"
          icon="receipt-outline"
          label={t('lastSale.open')}
          onPress={() => navigation.navigate('DocumentDetail', { documentId })}
        />
      </Card>
      <PrintJobCard documentId={documentId} />
    </>
  );
}
