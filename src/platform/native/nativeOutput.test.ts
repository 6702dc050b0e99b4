import type { View } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { nativeFiles } from './nativeFiles';
import { nativePdf, nativeShare, nativeViewCapture } from './nativeOutput';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/mockReactNativeFs'),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('./specs/NativeTillbookPrint', () => ({}));

const createPdf = (baseName: string) =>
  nativePdf.createPdf({ html: '<p>', baseName, width: 595, height: 842 });

beforeEach(() => {
  let isConverting = false;
  jest.mocked(generatePDF).mockImplementation(async () => {
    if (isConverting) throw new Error('CONVERSION_IN_PROGRESS');
    isConverting = true;
    await nativeFiles.writeText('/tmp/PDF_random.pdf', '%PDF');
    isConverting = false;
    return { filePath: '/tmp/PDF_random.pdf' };
  });
});

test('concurrent conversions each give a named file in the cache directory', async () => {
  expect(await Promise.all([createPdf('SO-1'), createPdf('SO-2')])).toEqual([
    '/app/cache/SO-1.pdf',
    '/app/cache/SO-2.pdf',
  ]);
});

test('a failed conversion does not fail the next', async () => {
  jest.mocked(generatePDF).mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
  await expect(createPdf('SO-1')).rejects.toThrow('PDF_WRITE_FAILED');
  expect(await createPdf('SO-2')).toBe('/app/cache/SO-2.pdf');
});

test('shareFiles passes file URIs', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
  await nativeShare.shareFiles({ paths: ['/app/cache/a.png'], mimeType: 'image/png', title: 'A' });
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ urls: ['file:///app/cache/a.png'] }),
  );
});

test('a dismissed share sheet is not an error', async () => {
  jest.mocked(Share.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: '' };
  });
  expect(await nativeShare.shareText('Hello')).toBe('cancelled');
});

describe('capturePng', () => {
  const view = { getBoundingClientRect: () => ({ width: 256, height: 401 }) } as unknown as View;

  beforeEach(() => {
    jest.mocked(captureRef).mockResolvedValue('file:///app/cache/Sale%20receipt.png');
  });

  it('scales the view to the pixel width and keeps its aspect ratio', async () => {
    await nativeViewCapture.capturePng(view, 384);
    expect(captureRef).toHaveBeenLastCalledWith(
      view,
      expect.objectContaining({ width: 384, height: 602, sizeUnit: 'px' }),
    );
  });

  it('converts the file URI to a path', async () => {
    expect(await nativeViewCapture.capturePng(view, 384)).toBe('/app/cache/Sale receipt.png');
  });
});
