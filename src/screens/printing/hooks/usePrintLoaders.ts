import { indexBy } from '../../../domain/collections';
import type { PrintSource } from '../../../features/printQueueSlice';
import { useLedger } from '../../../hooks/useLedger';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { buildDocumentContent } from '../../../printing/buildDocumentContent';
import { buildLabel } from '../../../printing/buildLabel';
import type { Label } from '../../../printing/encodeTspl';
import { buildPrintLayout, type PrintLayout } from '../../../printing/printLayout';
import { getPrintableDocument } from '../../../services/printing/getPrintableDocument';
import type { LabelItem } from '../../../services/printing/listLabelItems';
import { getRecords } from '../../../services/records/getRecords';
import { useWording } from './useWording';

interface PrintLoaders {
  loadLayout: (source: PrintSource) => Promise<PrintLayout>;
  loadLabels: (items: LabelItem[]) => Promise<Label[]>;
}

export function usePrintLoaders(): PrintLoaders {
  const ledger = useLedger();
  const settings = useShopSettings();
  const wording = useWording();

  return {
    async loadLayout(source) {
      if ('content' in source) return buildPrintLayout(source.content, settings);
      const printable = await getPrintableDocument(ledger, source.documentId);
      return buildPrintLayout(buildDocumentContent(printable, wording), settings);
    },
    async loadLabels(items) {
      const products = await getRecords(
        ledger,
        'products',
        items.map(item => item.productId),
      );
      const productsById = indexBy(products, product => product.id);
      return items.flatMap(({ productId, copyCount }) => {
        const product = productsById.get(productId);
        return product ? [buildLabel(product, copyCount, wording.formatters)] : [];
      });
    },
  };
}
