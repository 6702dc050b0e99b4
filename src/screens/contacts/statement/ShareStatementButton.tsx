import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import type { StatementPeriod } from '../../../services/parties/getStatement';
import { ShareSheet } from '../../printing';
import { useLoadSharedStatement } from './useLoadSharedStatement';

export function ShareStatementButton(request: { partyId: string; period: StatementPeriod }) {
  const { t } = useTranslation();
  const loading = useLoadSharedStatement();
  return (
    <>
      <Button
        variant="secondary"
        icon="share-social-outline"
        label={t('share')}
        isLoading={loading.isPending}
        onPress={() => loading.mutate(request)}
      />
      {loading.data && <ShareSheet {...loading.data} hasPrintAction onClose={loading.reset} />}
    </>
  );
}
