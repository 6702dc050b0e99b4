import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../context/FormatContext';
import {
  countActiveReturns,
  type DocumentDetail,
} from '../../../services/documentQueries/getDocumentDetail';
import type { VoidEffects } from '../../../services/documentQueries/previewVoid';
import { usePartyBalanceText } from './usePartyBalanceText';

const MAX_NAMED_PRODUCT_COUNT = 4;

function getDirection(change: number): 'Up' | 'Down' {
  return change > 0 ? 'Up' : 'Down';
}

/** Returns one sentence for each thing that the void changes. */
export function useVoidEffectTexts(
  detail: DocumentDetail,
  effects: VoidEffects | undefined,
): string[] {
  const { t } = useTranslation('documents');
  const { formatMoney, formatQuantity } = useFormatters();
  const { summary, relatedDocuments } = detail;
  const balanceText = usePartyBalanceText(summary, effects?.newPartyBalance ?? null, 'afterVoid');
  if (!effects) return [];

  const { stockChanges, recountedProductCount, fundChanges, storedValueChange, pointsChange } =
    effects;
  const stockTexts = stockChanges
    .slice(0, MAX_NAMED_PRODUCT_COUNT)
    .map(({ name, unit, storeName, change }) =>
      t(`effects.stock${getDirection(change)}`, {
        name: summary.type === 'stockTransfer' ? `${name} (${storeName})` : name,
        quantity: formatQuantity(Math.abs(change), unit),
      }),
    );
  const otherProductCount = stockChanges.length - stockTexts.length;
  const returnCount = countActiveReturns(detail);
  const hasLaterPayment = relatedDocuments.some(
    other =>
      !other.isVoid &&
      other.referenceDocumentId === summary.id &&
      (other.type === 'receipt' || other.type === 'payment'),
  );
  const order = relatedDocuments.find(other => other.type === 'order');

  const texts = [
    ...stockTexts,
    otherProductCount > 0 && t('effects.otherProducts', { count: otherProductCount }),
    recountedProductCount > 0 && t('effects.recounted', { count: recountedProductCount }),
    ...fundChanges.map(({ name, change }) =>
      t(`effects.fund${getDirection(change)}`, { name, amount: formatMoney(Math.abs(change)) }),
    ),
    balanceText,
    hasLaterPayment && t('effects.paymentsStay'),
    storedValueChange !== 0 &&
      t(`effects.storedValue${getDirection(storedValueChange)}`, {
        amount: formatMoney(Math.abs(storedValueChange)),
      }),
    pointsChange !== 0 &&
      t(`effects.points${getDirection(pointsChange)}`, { count: Math.abs(pointsChange) }),
    returnCount > 0 && t('effects.returns', { count: returnCount }),
    order !== undefined && t('effects.order', { number: order.number }),
  ].filter(text => typeof text === 'string');
  return texts.length > 0 ? texts : [t('effects.none')];
}
