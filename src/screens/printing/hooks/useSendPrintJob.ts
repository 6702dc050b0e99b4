import { usePlatform } from '../../../context/PlatformContext';
import { DomainError } from '../../../domain/errors';
import {
  getPrinterRole,
  type PrintJob,
  type PrintJobState,
} from '../../../features/printQueueSlice';
import { useAppSelector } from '../../../features/store';
import { useApi } from '../../../hooks/useApi';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { convertPngToBitmap } from '../../../printing/bitmap';
import {
  canEncodeAsText,
  encodeEscPosRaster,
  encodeEscPosText,
} from '../../../printing/encodeEscPos';
import { encodeTspl } from '../../../printing/encodeTspl';
import { isReceiptFormat, RECEIPT_PAPERS } from '../../../printing/papers';
import { MAX_CLOUD_STRIP_COUNT, submitCloudJob } from '../cloudJobs';
import { useCapture } from '../components/CaptureProvider';
import { countReceiptStrips, drawLabels, drawReceiptStrips } from '../drawings';
import { usePrintLoaders } from './usePrintLoaders';

/** Returns a function that sends a job to the printer now chosen, and resolves its next state. */
export function useSendPrintJob(): (job: PrintJob) => Promise<PrintJobState> {
  const { bluetoothPrinter, permissions } = usePlatform();
  const { printersByRole, labelSize } = useAppSelector(state => state.printers);
  const { printFormat } = useShopSettings();
  const { loadLayout } = usePrintLoaders();
  const api = useApi();
  const capture = useCapture();
  // The shop may have changed to a form since the job was queued. Narrow receipts fit either roll.
  const receiptFormat = isReceiptFormat(printFormat) ? printFormat : 'receipt58';

  async function encodeForBluetooth({ source }: PrintJob): Promise<Uint8Array> {
    if ('labels' in source)
      return encodeTspl(await drawLabels(capture, source.labels, labelSize), labelSize);
    const layout = await loadLayout(source);
    if (canEncodeAsText(layout)) return encodeEscPosText(layout, receiptFormat);
    const { dotCount } = RECEIPT_PAPERS[receiptFormat];
    const pngs = await drawReceiptStrips(capture, layout, receiptFormat);
    return encodeEscPosRaster(
      pngs.map(png => convertPngToBitmap(png, dotCount)),
      receiptFormat,
    );
  }

  return async job => {
    const printer = printersByRole[getPrinterRole(job)];
    if (!printer) throw new DomainError('printing.noPrinter');
    if (printer.kind === 'cloud' && !('labels' in job.source)) {
      const layout = await loadLayout(job.source);
      if (countReceiptStrips(layout) > MAX_CLOUD_STRIP_COUNT)
        throw new DomainError('printing.tooLongForCloud');
      const strips = await drawReceiptStrips(capture, layout, receiptFormat);
      return submitCloudJob(api, job.id, printer.address, strips);
    }
    if ((await permissions.check('bluetooth')) !== 'granted')
      throw new DomainError('printing.bluetoothDenied');
    await bluetoothPrinter.print(printer.address, await encodeForBluetooth(job));
    return { status: 'printed' };
  };
}
