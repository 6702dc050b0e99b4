import type { View } from 'react-native';
import UPNG from 'upng-js';
import { assertFileSize } from '../../src/platform/assertFileSize';
import type { FileService } from '../../src/platform/fileService';
import type { PlatformServices } from '../../src/platform/platformServices';
import type { FakeDevice, FakeFile, RecordedShare } from './fakeDevice';

type PixelSize = { width: number; height: number };

/** Draws a view where that is possible, and reports the text that the view shows. */
export type ViewRenderer = (
  view: View,
  size: PixelSize,
) => Promise<{ png?: Uint8Array; text: string }>;

type MediaServices = Pick<
  PlatformServices,
  'documentPicker' | 'imagePicker' | 'share' | 'pdf' | 'viewCapture'
>;

function createBlankPng({ width, height }: PixelSize): Uint8Array {
  const pixels = new Uint8Array(width * height * 4).fill(0xff);
  return new Uint8Array(UPNG.encode([pixels.buffer], width, height, 0));
}

export function createFakeMediaServices(
  device: FakeDevice,
  files: FileService,
  renderView?: ViewRenderer,
): MediaServices {
  let temporaryFileCount = 0;

  async function writeTemporaryFile(extension: string, bytes: Uint8Array): Promise<string> {
    const path = files.getCachePath(`temporary-${++temporaryFileCount}.${extension}`);
    await files.writeBytes(path, bytes);
    return path;
  }

  async function readCacheFile(path: string): Promise<FakeFile> {
    const name = path.slice(path.lastIndexOf('/') + 1);
    if (!path.startsWith('/cache/')) throw new Error(`path=${path} is outside the cache directory`);
    return { name, bytes: await files.readBytes(path) };
  }

  function recordShare(share: RecordedShare) {
    if (device.getState().isShareCancelled) return 'cancelled';
    device.record('shares', share);
    return 'shared';
  }

  return {
    documentPicker: {
      async pickFile({ maximumSize } = {}) {
        const file = device.getState().nextFile;
        if (!file) return null;
        assertFileSize(file.bytes.length, maximumSize);
        const path = await writeTemporaryFile('bin', file.bytes);
        return { path, name: file.name, size: file.bytes.length };
      },
    },
    imagePicker: {
      async pickSquareImage() {
        const { nextImage } = device.getState();
        return nextImage && writeTemporaryFile('jpg', nextImage);
      },
    },
    share: {
      shareFiles: async ({ paths, ...details }) =>
        recordShare({ ...details, files: await Promise.all(paths.map(readCacheFile)) }),
      shareText: async message => recordShare({ message, files: [] }),
    },
    pdf: {
      // The file holds the HTML, so that tests and the control panel can read what it shows.
      async createPdf(request) {
        const path = files.getCachePath(`${request.baseName}.pdf`);
        await files.writeText(path, request.html);
        device.record('pdfs', request);
        return path;
      },
      printPdf: async path => device.record('systemPrints', await readCacheFile(path)),
    },
    viewCapture: {
      async capturePng(view, width) {
        // Jest lays nothing out, so its views have no bounds.
        const bounds = view.getBoundingClientRect?.() ?? { width, height: 8 };
        const size = { width, height: Math.round((width * bounds.height) / bounds.width) };
        const rendering = await renderView?.(view, size);
        device.record('capturedTexts', rendering?.text ?? '');
        return writeTemporaryFile('png', rendering?.png ?? createBlankPng(size));
      },
    },
  };
}
