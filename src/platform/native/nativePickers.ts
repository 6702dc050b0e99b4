import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { assertFileSize } from '../assertFileSize';
import type { DocumentPicker, ImagePicker } from '../mediaServices';
import { convertUriToPath, nativeFiles } from './nativeFiles';
import { sleep } from './timing';

const SOURCE_IMAGE_SIZE = 2048;
const CROPPED_IMAGE_SIZE = 600;
const IOS_DISMISS_ANIMATION_MS = 600;

/** Both libraries report the user's cancellation as a rejection with a code. */
async function catchCancellation<Result>(
  operation: Promise<Result>,
  code: string,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === code) return null;
    throw error;
  }
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickFile({ maximumSize } = {}) {
    // No type filter: messengers and drives give CSV and backup files unpredictable MIME types.
    const selection = await catchCancellation(pick(), errorCodes.OPERATION_CANCELED);
    if (!selection) return null;
    const [{ uri, name, size: reportedSize }] = selection;
    assertFileSize(reportedSize ?? 0, maximumSize);

    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    const path = convertUriToPath(copy.localUri);
    // Some providers report no size.
    const size = await nativeFiles.getSize(path);
    assertFileSize(size, maximumSize);
    return { path, name: name ?? '', size };
  },
};

export const nativeImagePicker: ImagePicker = {
  async pickSquareImage(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { assets, errorCode } = await launchPicker({
      mediaType: 'photo',
      maxWidth: SOURCE_IMAGE_SIZE,
      maxHeight: SOURCE_IMAGE_SIZE,
    });
    if (errorCode) throw new Error(`image picker failed, errorCode=${errorCode}`);
    const uri = assets?.[0]?.uri;
    if (!uri) return null;

    // The iOS picker resolves while it is still closing, when nothing else can be presented.
    if (Platform.OS === 'ios') await sleep(IOS_DISMISS_ANIMATION_MS);
    const cropping = ImageCropPicker.openCropper({
      path: uri,
      mediaType: 'photo',
      width: CROPPED_IMAGE_SIZE,
      height: CROPPED_IMAGE_SIZE,
      compressImageQuality: 0.8,
      forceJpg: true,
    });
    const image = await catchCancellation(cropping, 'E_PICKER_CANCELLED');
    return image && convertUriToPath(image.path);
  },
};
