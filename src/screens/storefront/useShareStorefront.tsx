import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useShopSettings } from '../../hooks/useShopSettings';
import { useShowError } from '../../hooks/useShowError';
import { useCapture } from '../printing/components/CaptureProvider';
import { POSTER_SIZE, StorefrontPoster } from './components/StorefrontPoster';

export function useShareStorefront() {
  const { t } = useTranslation('storefront');
  const { files, share } = usePlatform();
  const { name } = useShopSettings();
  const capture = useCapture();

  return useMutation({
    async mutationFn({ url, format }: { url: string; format: 'link' | 'qrCode' }) {
      const message = t('link.message', { name, url });
      if (format === 'link') return share.shareText(message);

      const element = <StorefrontPoster shopName={name} caption={t('link.scan')} url={url} />;
      const path = files.getCachePath('mini-shop.png');
      await files.writeBytes(path, await capture({ element, ...POSTER_SIZE }));
      return share.shareFiles({ paths: [path], mimeType: 'image/png', title: name, message });
    },
    onError: useShowError(),
  });
}
