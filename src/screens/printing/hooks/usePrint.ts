import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../../../context/PlatformContext';
import { useToast } from '../../../context/ToastContext';
import { sumBy } from '../../../domain/arithmetic';
import { DomainError } from '../../../domain/errors';
import { createId } from '../../../domain/ids';
import {
  getPrinterRole,
  printJobAdded,
  type PrintJob,
  type PrintSource,
} from '../../../features/printQueueSlice';
import { useAppDispatch, useAppSelector } from '../../../features/store';
import { useLedger } from '../../../hooks/useLedger';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { useShowError } from '../../../hooks/useShowError';
import { MAX_LABEL_COUNT } from '../../../printing/buildLabel';
import type { Label } from '../../../printing/encodeTspl';
import { A4_PAPER, isReceiptFormat, THREE_PART_PAPERS } from '../../../printing/papers';
import { listLabelItems } from '../../../services/printing/listLabelItems';
import { useCreateFormPdf } from './useCreateFormPdf';
import { usePrintLoaders } from './usePrintLoaders';
import { useWording } from './useWording';

interface Printing {
  /** Prints in the shop's format, and returns at once. Without a printer it opens Print settings. */
  print: (source: PrintSource | { labels: Label[] }) => void;
  /** True when `print` only queues a receipt and opens nothing, as Checkout needs. */
  canPrintUnattended: boolean;
}

export function usePrint(): Printing {
  const { pdf } = usePlatform();
  const { t } = useWording();
  const { showToast } = useToast();
  const { printFormat } = useShopSettings();
  const { printersByRole, threePartSize } = useAppSelector(state => state.printers);
  const { loadLayout, loadLabels } = usePrintLoaders();
  const ledger = useLedger();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const createFormPdf = useCreateFormPdf();

  function enqueueJob(source: PrintJob['source'], title: string) {
    const role = getPrinterRole({ source });
    if (printersByRole[role]) {
      dispatch(
        printJobAdded({ id: createId(), title, source, createdAt: ledger.getCurrentTime() }),
      );
    } else {
      showToast({ message: t(`choosePrinterFirst.${role}`), tone: 'info' });
      navigation.navigate('PrintSettings');
    }
  }

  function enqueueLabels(labels: Label[]) {
    const count = sumBy(labels, label => label.copyCount);
    if (count === 0) throw new DomainError('printing.noLabels');
    if (count > MAX_LABEL_COUNT)
      throw new DomainError('printing.tooManyLabels', { limit: MAX_LABEL_COUNT });
    const name = labels.length === 1 ? labels[0]?.name : undefined;
    enqueueJob({ labels }, [t('labels.count', { count }), name].filter(Boolean).join(' · '));
  }

  async function printSource(source: PrintJob['source']) {
    if ('labels' in source) return enqueueLabels(source.labels);
    if (printFormat === 'label' && 'documentId' in source) {
      const items = await listLabelItems(ledger, source.documentId);
      if (items.length > 0) return enqueueLabels(await loadLabels(items));
    }
    const layout = await loadLayout(source);
    if (isReceiptFormat(printFormat))
      return enqueueJob(source, `${layout.title} ${layout.reference}`);
    // What has no goods cannot be labels, so the label format falls back to A4.
    const paper = printFormat === 'threePart' ? THREE_PART_PAPERS[threePartSize] : A4_PAPER;
    await pdf.printPdf(await createFormPdf(layout, paper));
  }

  const { mutate } = useMutation({ mutationFn: printSource, onError: useShowError() });
  return {
    print: mutate,
    canPrintUnattended: isReceiptFormat(printFormat) && printersByRole.receipt !== null,
  };
}
