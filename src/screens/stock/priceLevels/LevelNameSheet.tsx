import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSheet } from '../../../components';
import { textSchemas } from '../../../domain/fieldSchemas';
import { createId } from '../../../domain/ids';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { savePriceLevel, type PriceLevelSummary } from '../../../services/products/priceLevels';

interface LevelNameSheetProps {
  /** Omit it to create a shared level. */
  level?: PriceLevelSummary;
  onSaved?: (priceLevelId: string) => void;
  onClose: () => void;
}

export function LevelNameSheet({ level, onSaved, onClose }: LevelNameSheetProps) {
  const { t } = useTranslation(['stock', 'common']);
  const [id] = useState(() => level?.id ?? createId());
  const [saveError, setSaveError] = useState<Error>();
  const save = useLedgerMutation(savePriceLevel, {
    onSuccess: () => {
      onClose();
      onSaved?.(id);
    },
    onError: error => setSaveError(error),
  });
  return (
    <TextSheet
      title={level ? t('levels.rename') : t('levels.add')}
      label={t('levels.name')}
      initialText={level?.name ?? ''}
      schema={textSchemas.name}
      submitLabel={t('common:save')}
      submitError={saveError}
      isLoading={save.isPending}
      onSubmit={name => save.mutate({ id, name, partyId: level?.partyId ?? null })}
      onClose={onClose}
    />
  );
}
