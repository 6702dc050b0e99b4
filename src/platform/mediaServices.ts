import type { View } from 'react-native';

export interface PickedFile {
  /** A copy in the cache directory. */
  path: string;
  name: string;
  size: number;
}

export interface DocumentPicker {
  /** Resolves `null` on cancel. Rejects with DomainError `fileTooLarge` above `maximumSize` bytes. */
  pickFile(options?: { maximumSize?: number }): Promise<PickedFile | null>;
}

export type ImageSource = 'camera' | 'library';

export interface ImagePicker {
  /**
   * Lets the user take or choose a picture and crop it square. Resolves the path of a temporary
   * JPEG, or `null` on cancel. Request the `camera` permission before using that source.
   */
  pickSquareImage(source: ImageSource): Promise<string | null>;
}

export interface SharedFiles {
  /** Files in the cache directory. The recipient sees their names. */
  paths: readonly string[];
  mimeType: string;
  title: string;
  message?: string;
}

export type ShareResult = 'shared' | 'cancelled';

export interface ShareService {
  shareFiles(files: SharedFiles): Promise<ShareResult>;
  shareText(message: string): Promise<ShareResult>;
}

export interface PdfRequest {
  html: string;
  /** Without the extension. */
  baseName: string;
  /** The page size in points. */
  width: number;
  height: number;
}

export interface PdfService {
  /** Resolves the path of the PDF in the cache directory. */
  createPdf(request: PdfRequest): Promise<string>;
  /** Opens the system's print dialog for the PDF, which reaches office and dot-matrix printers. */
  printPdf(path: string): Promise<void>;
}

export interface ViewCaptureService {
  /**
   * Resolves the path of a temporary PNG that is `width` pixels wide. The view needs
   * `collapsable={false}` and a background colour, and must be no taller than a few screens.
   */
  capturePng(view: View, width: number): Promise<string>;
}
