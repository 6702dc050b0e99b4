import { useState } from 'react';
import { Button, Sheet, TextField } from '../../../components';
import { countCharacters } from '../../../domain/text';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { updateShopSettings } from '../../../services/shop/shopSettings';
import { useWording } from '../hooks/useWording';

/** A longer text makes modules too small for a thermal head. */
const MAX_QR_CONTENT_LENGTH = 200;

export function QrContentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWording();
  const [text, setText] = useState(useShopSettings().qrCodeContent ?? '');
  const { mutate, isPending } = useLedgerMutation(updateShopSettings, { onSuccess: onClose });
  const isTooLong = countCharacters(text.trim()) > MAX_QR_CONTENT_LENGTH;

  function saveContent() {
    if (!isTooLong) mutate({ qrCodeContent: text.trim() || null });
  }

  return (
    <Sheet
      title={t('settings.qrContent')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          isLoading={isPending}
          isDisabled={isTooLong}
          onPress={saveContent}
        />
      }
    >
      <TextField
        label={t('settings.qrContentLabel')}
        hint={t('settings.qrContentHint')}
        error={
          isTooLong ? t('settings.qrContentTooLong', { limit: MAX_QR_CONTENT_LENGTH }) : undefined
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveContent}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
