import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Avatar, IconTile, Touchable } from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import { useToast } from '../../../context/ToastContext';
import { createId } from '../../../domain/ids';
import { useShowError } from '../../../hooks/useShowError';
import type { ImageSource } from '../../../platform/mediaServices';
import { ProductImage } from '../components/ProductImage';
import type { ProductFormControl } from './productFormValues';

const PICTURE_SIZE = 72;

export function PictureField({ control }: { control: ProductFormControl }) {
  const { t } = useTranslation(['goods', 'common']);
  const { files, imagePicker, permissions } = usePlatform();
  const { showToast } = useToast();
  const showError = useShowError();
  const { value: image, onChange } = useController({ control, name: 'image' }).field;
  const name = useWatch({ control, name: 'name' });
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function pickImage(source: ImageSource) {
    if (source === 'camera' && (await permissions.request('camera')) !== 'granted') {
      const action = {
        label: t('common:openSettings'),
        onPress: () => void permissions.openSettings(),
      };
      return showToast({ message: t('picture.cameraDenied'), tone: 'error', action });
    }
    const pickedPath = await imagePicker.pickSquareImage(source);
    if (pickedPath) onChange({ fileName: `${createId()}.jpg`, pickedPath });
  }

  function renderPicture() {
    if (!image) return <IconTile icon="camera-outline" size={PICTURE_SIZE} />;
    if (image.pickedPath)
      return <Avatar name={name} imageUri={files.getUri(image.pickedPath)} size={PICTURE_SIZE} />;
    return <ProductImage product={{ name, imageFileName: image.fileName }} size={PICTURE_SIZE} />;
  }

  return (
    <>
      <Touchable
        aria-label={image ? t('picture.change') : t('picture.add')}
        onPress={() => setIsMenuOpen(true)}
      >
        {renderPicture()}
      </Touchable>
      <ActionSheet
        isVisible={isMenuOpen}
        title={t('picture.title')}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('picture.camera'),
            icon: 'camera-outline',
            onPress: () => void pickImage('camera').catch(showError),
          },
          {
            label: t('picture.library'),
            icon: 'images-outline',
            onPress: () => void pickImage('library').catch(showError),
          },
          image !== null && {
            label: t('picture.remove'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onChange(null),
          },
        ]}
      />
    </>
  );
}
