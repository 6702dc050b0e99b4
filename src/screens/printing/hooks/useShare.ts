import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../../../context/PlatformContext';
import type { PrintSource } from '../../../features/printQueueSlice';
import { useShowError } from '../../../hooks/useShowError';
import type { ShareResult } from '../../../platform/mediaServices';
import { A4_PAPER } from '../../../printing/papers';
import { getFileBaseName, type PrintLayout } from '../../../printing/printLayout';
import { useCapture } from '../components/CaptureProvider';
import { drawSharedPages } from '../drawings';
import { useCreateFormPdf } from './useCreateFormPdf';
import { usePrintLoaders } from './usePrintLoaders';
import { useWording } from './useWording';

export interface ShareRequest {
  source: PrintSource;
  fileType: 'image' | 'pdf';
  /** Text that messengers send with the file. */
  message?: string;
}

interface Sharing {
  share: (request: ShareRequest, options?: { onSuccess?: (result: ShareResult) => void }) => void;
  /** The file type that is being prepared or shared. */
  pendingFileType: ShareRequest['fileType'] | null;
}

export function useShare(): Sharing {
  const { files, share } = usePlatform();
  const { t } = useWording();
  const { loadLayout } = usePrintLoaders();
  const capture = useCapture();
  const createFormPdf = useCreateFormPdf();

  async function createImages(layout: PrintLayout): Promise<string[]> {
    const pngs = await drawSharedPages(capture, layout, t);
    return Promise.all(
      pngs.map(async (png, index) => {
        const pageSuffix = pngs.length > 1 ? `-${index + 1}` : '';
        const path = files.getCachePath(`${getFileBaseName(layout)}${pageSuffix}.png`);
        await files.writeBytes(path, png);
        return path;
      }),
    );
  }

  const mutation = useMutation({
    async mutationFn({ source, fileType, message }: ShareRequest) {
      const layout = await loadLayout(source);
      const title = `${layout.title} ${layout.reference}`;
      const attachment =
        fileType === 'image'
          ? { paths: await createImages(layout), mimeType: 'image/png' }
          : { paths: [await createFormPdf(layout, A4_PAPER)], mimeType: 'application/pdf' };
      return share.shareFiles({ ...attachment, title, message });
    },
    onError: useShowError(),
  });

  return {
    share: mutation.mutate,
    pendingFileType: mutation.isPending ? mutation.variables.fileType : null,
  };
}
