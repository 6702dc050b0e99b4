import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSheet } from '../../../components';
import { textSchemas } from '../../../domain/fieldSchemas';
import { createId } from '../../../domain/ids';
import type { Store } from '../../../domain/masterRecords';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useSession } from '../../../hooks/useSession';
import { saveStore } from '../../../services/account/saveStore';

/** Renames `store`, or adds a store without it. */
export function StoreNameSheet({ store, onClose }: { store?: Store; onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const { storeLimit } = useSession().shop;
  const [id] = useState(() => store?.id ?? createId());
  const [error, setError] = useState<Error>();
  const saving = useLedgerMutation(saveStore, { onSuccess: onClose, onError: setError });
  return (
    <TextSheet
      title={t(store ? 'stores.renameTitle' : 'stores.add')}
      label={t('stores.name')}
      initialText={store?.name ?? ''}
      schema={textSchemas.name}
      submitLabel={t('common:save')}
      submitError={error}
      isLoading={saving.isPending}
      onSubmit={name => saving.mutate({ id, name, storeLimit })}
      onClose={onClose}
    />
  );
}
