import type { IconName } from '../../components';
import type { DocumentHeader, DocumentType, OrderStatus } from '../../domain/documents';
import type { Tone } from '../../theme';

interface DocumentAppearance {
  icon: IconName;
  tone: Tone;
}

export const APPEARANCE_BY_TYPE: Record<DocumentType, DocumentAppearance> = {
  sale: { icon: 'receipt-outline', tone: 'primary' },
  purchase: { icon: 'download-outline', tone: 'success' },
  saleReturn: { icon: 'arrow-undo-outline', tone: 'danger' },
  purchaseReturn: { icon: 'arrow-redo-outline', tone: 'danger' },
  order: { icon: 'bag-handle-outline', tone: 'info' },
  stocktake: { icon: 'clipboard-outline', tone: 'warning' },
  stockTransfer: { icon: 'git-compare-outline', tone: 'warning' },
  writeOff: { icon: 'trash-bin-outline', tone: 'warning' },
  receipt: { icon: 'cash-outline', tone: 'success' },
  payment: { icon: 'card-outline', tone: 'info' },
  expense: { icon: 'trending-down-outline', tone: 'danger' },
  income: { icon: 'trending-up-outline', tone: 'success' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'info' },
  topUp: { icon: 'wallet-outline', tone: 'success' },
  cashCount: { icon: 'calculator-outline', tone: 'warning' },
};

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  pending: 'info',
  accepted: 'primary',
  fulfilled: 'success',
  cancelled: 'neutral',
};

export function getDocumentAppearance({
  type,
  source,
}: Pick<DocumentHeader, 'type' | 'source'>): DocumentAppearance {
  const appearance = APPEARANCE_BY_TYPE[type];
  if (type === 'sale' && source === 'pos') return { ...appearance, icon: 'scan-outline' };
  if (type === 'order' && source === 'online') return { ...appearance, icon: 'storefront-outline' };
  return appearance;
}
