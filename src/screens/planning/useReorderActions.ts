import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/FormatContext';
import { usePlatform } from '../../context/PlatformContext';
import { useToast } from '../../context/ToastContext';
import { MAX_LINE_COUNT } from '../../domain/limits';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useShopSettings } from '../../hooks/useShopSettings';
import { useShowError } from '../../hooks/useShowError';
import type { SupplierOrder } from './reorderEdits';

/** Messengers split or cut a longer message, so a longer list is shared as a text file. */
const MAX_MESSAGE_LENGTH = 4000;

interface ReorderActions {
  shareOrders: (orders: SupplierOrder[]) => void;
  openStockIn: (order: SupplierOrder) => void;
}

export function useReorderActions(): ReorderActions {
  const { t } = useTranslation('planning');
  const { formatQuantity, formatCount } = useFormatters();
  const { files, share } = usePlatform();
  const { showToast } = useToast();
  const { name: shopName } = useShopSettings();
  const navigation = useRootNavigation();

  function formatOrder({ supplier, lines }: SupplierOrder): string {
    const heading = supplier
      ? t('reorder.messageToSupplier', { shopName, name: supplier.name })
      : t('reorder.message', { shopName });
    const rows = lines.map(
      ({ item, quantity }) => `• ${item.name}: ${formatQuantity(quantity, item.unit)}`,
    );
    return [heading, ...rows].join('\n');
  }

  const sharing = useMutation({
    async mutationFn(orders: SupplierOrder[]) {
      const text = orders.map(formatOrder).join('\n\n');
      if (text.length <= MAX_MESSAGE_LENGTH) return share.shareText(text);
      const title = t('reorder.title');
      const path = files.getCachePath(`${title}.txt`);
      await files.writeText(path, text);
      return share.shareFiles({ paths: [path], mimeType: 'text/plain', title });
    },
    onError: useShowError(),
  });

  function openStockIn({ supplier, lines }: SupplierOrder) {
    if (lines.length > MAX_LINE_COUNT) {
      showToast({
        message: t('reorder.truncated', { limit: formatCount(MAX_LINE_COUNT) }),
        tone: 'info',
      });
    }
    navigation.navigate('DocumentEditor', {
      type: 'purchase',
      partyId: supplier?.id,
      lines: lines
        .slice(0, MAX_LINE_COUNT)
        .map(({ item, quantity }) => ({ productId: item.id, quantity })),
    });
  }

  return { shareOrders: sharing.mutate, openStockIn };
}
