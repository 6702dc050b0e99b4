import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, RowGroup, SectionTitle } from '../../../components';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { ShopSearchResults } from '../../../services/search/searchShop';
import { PartyRow } from '../../contacts/components/PartyRow';
import { DocumentRow } from '../../documents/components/DocumentRow';
import { ProductRow } from '../../goods/components/ProductRow';
import { PriceCheckCard } from './PriceCheckCard';

interface ResultGroupProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode[];
}

function ResultGroup({ title, action, children }: ResultGroupProps) {
  if (children.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} action={action} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}

interface SearchResultsProps {
  results: ShopSearchResults;
  searchText: string;
}

export function SearchResults({ results, searchText }: SearchResultsProps) {
  const { t } = useTranslation(['search', 'common']);
  const { navigate } = useRootNavigation();
  const { barcodeMatches, products, parties, documents } = results;
  if ([barcodeMatches, products, parties, documents].every(group => group.length === 0)) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('common:states.noResultsTitle')}
        message={t('noResults', { text: searchText })}
      />
    );
  }

  const openAllDocuments = () =>
    navigate('DocumentList', { title: searchText, filter: { query: searchText } });
  return (
    <>
      {barcodeMatches.map(match => (
        <PriceCheckCard key={(match.pack ?? match.product).id} match={match} />
      ))}
      <ResultGroup title={t('goods')}>
        {products.map(product => (
          <ProductRow
            key={product.id}
            product={product}
            onPress={() => navigate('ProductDetail', { productId: product.id })}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('contacts')}>
        {parties.map(party => (
          <PartyRow
            key={party.id}
            party={party}
            onPress={() => navigate('Statement', { partyId: party.id })}
          />
        ))}
      </ResultGroup>
      <ResultGroup
        title={t('documents')}
        action={{ label: t('common:seeAll'), onPress: openAllDocuments }}
      >
        {documents.map(summary => (
          <DocumentRow key={summary.id} summary={summary} />
        ))}
      </ResultGroup>
    </>
  );
}
