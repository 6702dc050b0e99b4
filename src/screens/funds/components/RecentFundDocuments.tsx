import { useTranslation } from 'react-i18next';
import { ListSkeleton, Notice, QueryState, RowGroup, SectionTitle } from '../../../components';
import { FUNDS_DOCUMENT_TYPES } from '../../../domain/documentTypes';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { listDocuments } from '../../../services/documentQueries/listDocuments';
import { DocumentRow } from '../../documents/components/DocumentRow';

const ROW_COUNT = 5;
const FILTER = { types: FUNDS_DOCUMENT_TYPES };

export function RecentFundDocuments() {
  const { t } = useTranslation(['funds', 'common']);
  const navigation = useRootNavigation();
  const query = useLedgerQuery(['recentFundDocuments'], ledger =>
    listDocuments(ledger, FILTER, null, ROW_COUNT),
  );
  const seeAllAction = {
    label: t('common:seeAll'),
    onPress: () => navigation.navigate('DocumentList', { title: t('title'), filter: FILTER }),
  };
  return (
    <>
      <SectionTitle
        title={t('overview.recent')}
        action={query.data?.nextCursor ? seeAllAction : undefined}
      />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({ documents }) =>
          documents.length === 0 ? (
            <Notice tone="neutral" message={t('overview.noRecent')} />
          ) : (
            <RowGroup>
              {documents.map(summary => (
                <DocumentRow key={summary.id} summary={summary} />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
    </>
  );
}
