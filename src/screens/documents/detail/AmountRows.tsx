import { useTranslation } from 'react-i18next';
import { Divider, SummaryRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { getExpectedCash, getSettlement } from '../../../domain/documentAmounts';
import { DOCUMENT_TYPE_RULES, isReturnType } from '../../../domain/documentTypes';
import type { DocumentDetail } from '../../../services/documentQueries/getDocumentDetail';

function TradeTotalRows({ detail: { summary } }: { detail: DocumentDetail }) {
  const { t } = useTranslation(['documents', 'common']);
  const { formatMoney } = useFormatters();
  return (
    <>
      {summary.discount > 0 && (
        <SummaryRow label={t('common:fields.discount')} value={formatMoney(-summary.discount)} />
      )}
      {summary.tax > 0 && !summary.isTaxInclusive && (
        <SummaryRow label={t('common:fields.tax')} value={formatMoney(summary.tax)} />
      )}
      <Divider />
      <SummaryRow label={t('common:fields.total')} value={formatMoney(summary.total)} isTotal />
      {summary.tax > 0 && summary.isTaxInclusive && (
        <SummaryRow label={t('taxIncluded')} value={formatMoney(summary.tax)} />
      )}
    </>
  );
}

function TradePaymentRows({ detail: { summary, payments } }: { detail: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const { formatMoney } = useFormatters();
  const isReturn = isReturnType(summary.type);
  const { unpaid, settledLater } = getSettlement(summary, summary.outstanding);
  const isOnAccount = !isReturn && !summary.isVoid;
  return (
    <>
      {payments.map(({ accountName, amount }, index) => (
        <SummaryRow
          key={index}
          label={`${t(isReturn ? 'amounts.refunded' : 'amounts.paid')} · ${accountName ?? t('storedValue')}`}
          value={formatMoney(amount)}
        />
      ))}
      {isReturn && unpaid > 0 && (
        <SummaryRow label={t('amounts.credited')} value={formatMoney(unpaid)} />
      )}
      {isOnAccount && settledLater > 0 && (
        <SummaryRow label={t('amounts.settled')} value={formatMoney(settledLater)} />
      )}
      {isOnAccount && summary.outstanding > 0 && (
        <SummaryRow
          label={t('amounts.onAccount')}
          value={formatMoney(summary.outstanding)}
          valueColor="warning"
        />
      )}
    </>
  );
}

function MoneyRows({ detail: { summary, payments, destinationName } }: { detail: DocumentDetail }) {
  const { t } = useTranslation(['documents', 'common']);
  const { formatMoney, formatSignedMoney } = useFormatters();
  const accountName = payments[0]?.accountName ?? '';
  if (summary.type === 'cashCount') {
    return (
      <>
        <SummaryRow label={t('amounts.account')} value={accountName} />
        <SummaryRow label={t('amounts.expected')} value={formatMoney(getExpectedCash(summary))} />
        <SummaryRow label={t('amounts.counted')} value={formatMoney(summary.cashAmount ?? 0)} />
        <Divider />
        <SummaryRow
          label={t('amounts.difference')}
          value={formatSignedMoney(summary.total)}
          isTotal
        />
      </>
    );
  }
  const isMoneyIn = DOCUMENT_TYPE_RULES[summary.type].fundSign > 0;
  return (
    <>
      <SummaryRow label={t(isMoneyIn ? 'amounts.into' : 'amounts.from')} value={accountName} />
      {destinationName !== null && <SummaryRow label={t('amounts.into')} value={destinationName} />}
      <Divider />
      <SummaryRow label={t('common:fields.amount')} value={formatMoney(summary.total)} isTotal />
    </>
  );
}

/** The figures of a trade or money document. */
export function AmountRows({ detail }: { detail: DocumentDetail }) {
  if (detail.lines.length === 0) return <MoneyRows detail={detail} />;
  return (
    <>
      <TradeTotalRows detail={detail} />
      {detail.summary.type !== 'order' && <TradePaymentRows detail={detail} />}
    </>
  );
}
