import { generatePDF } from 'react-native-html-to-pdf';
import Share, { type ShareOptions } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type {
  PdfRequest,
  PdfService,
  ShareResult,
  ShareService,
  ViewCaptureService,
} from '../mediaServices';
import { convertUriToPath, nativeFiles } from './nativeFiles';
import { NativeTillbookPrint } from './specs/NativeTillbookPrint';
import { createSerialQueue, sleep } from './timing';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export const nativeShare: ShareService = {
  shareFiles: ({ paths, mimeType, title, message }) =>
    openShareSheet({
      urls: paths.map(nativeFiles.getUri),
      type: mimeType,
      title,
      ...(message && { message }),
    }),
  shareText: message => openShareSheet({ message }),
};

async function convertToPdf({ html, baseName, width, height }: PdfRequest): Promise<string> {
  // Without these, iOS adds a 10-point margin and a beige page.
  const { filePath } = await generatePDF({ html, width, height, padding: 0, bgColor: '#FFFFFF' });
  // The library's own file name is random on Android, and the recipient would see it.
  const path = nativeFiles.getCachePath(`${baseName}.pdf`);
  await nativeFiles.copy(filePath, path);
  await nativeFiles.remove(filePath);
  return path;
}

/** The library has one web view, so conversions run in turn. */
const enqueueConversion = createSerialQueue();

export const nativePdf: PdfService = {
  createPdf: request => enqueueConversion(() => convertToPdf(request)),
  printPdf: path => NativeTillbookPrint.printPdf(path),
};

/** React commits a view a frame or two before the UI thread has mounted it. */
const MOUNT_DELAY_MS = 80;

export const nativeViewCapture: ViewCaptureService = {
  async capturePng(view, width) {
    await sleep(MOUNT_DELAY_MS);
    const bounds = view.getBoundingClientRect();
    const size = { width, height: Math.round((width * bounds.height) / bounds.width) };
    // On iOS only renderInContext draws the parts of a view that lie outside the window.
    const uri = await captureRef(view, {
      ...size,
      sizeUnit: 'px',
      format: 'png',
      useRenderInContext: true,
    });
    return convertUriToPath(uri);
  },
};
