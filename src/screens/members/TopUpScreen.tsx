import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { getDocument } from '../../services/documents/getDocuments';
import { getMemberCard } from '../../services/members/memberQueries';
import { TopUpForm } from './components/TopUpForm';

export function TopUpScreen({ navigation, route }: RootScreenProps<'TopUp'>) {
  const { memberId, replacedDocumentId } = route.params;
  const { t } = useTranslation('members');
  const query = useLedgerQuery(['topUp', memberId, replacedDocumentId], async ledger => ({
    member: await getMemberCard(ledger, memberId),
    replaced: replacedDocumentId ? await getDocument(ledger, replacedDocumentId) : null,
  }));

  if (query.data) return <TopUpForm {...query.data} />;
  return <PendingScreen title={t('topUp.title')} onClose={navigation.goBack} query={query} />;
}
