import { usePlatform } from '../../../context/PlatformContext';
import { encodeFormHtml } from '../../../printing/encodeFormHtml';
import type { FormPaper } from '../../../printing/papers';
import { getFileBaseName, type PrintLayout } from '../../../printing/printLayout';
import { useWording } from './useWording';

/** Returns a function that resolves the path of the layout's PDF. */
export function useCreateFormPdf(): (layout: PrintLayout, paper: FormPaper) => Promise<string> {
  const { pdf } = usePlatform();
  const { t } = useWording();
  return (layout, paper) =>
    pdf.createPdf({
      html: encodeFormHtml(layout, paper, t),
      baseName: getFileBaseName(layout),
      width: paper.width,
      height: paper.height,
    });
}
