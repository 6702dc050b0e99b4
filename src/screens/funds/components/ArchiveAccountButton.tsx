import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../components';
import type { FundAccount } from '../../../domain/masterRecords';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { setFundAccountArchived } from '../../../services/funds/saveFundAccount';

/** Archives an active account after a confirmation, or restores an archived one. */
export function ArchiveAccountButton({
  account,
  onChanged,
}: {
  account: FundAccount;
  onChanged: () => void;
}) {
  const { id, name, isArchived } = account;
  const { t } = useTranslation(['funds', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useLedgerMutation(setFundAccountArchived, {
    onSuccess: () => {
      setIsConfirming(false);
      onChanged();
    },
  });
  const toggleArchived = () => mutation.mutate({ id, isArchived: !isArchived });
  return (
    <>
      <Button
        variant="secondary"
        icon="archive-outline"
        label={t(isArchived ? 'form.restore' : 'form.archive')}
        onPress={isArchived ? toggleArchived : () => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('form.archiveTitle', { name })}
        effects={[t('form.archiveEffect'), t('form.archiveBalanceEffect')]}
        confirmLabel={t('common:archive')}
        isLoading={mutation.isPending}
        onConfirm={toggleArchived}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
