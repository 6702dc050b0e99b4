import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListSkeleton, QueryState, ScannerSheet, Screen } from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { searchShop } from '../../services/search/searchShop';
import { SearchResults } from './components/SearchResults';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>) {
  const { t } = useTranslation(['search', 'common']);
  const [text, setText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const searchText = text.trim();
  const query = useLedgerQuery(['search', searchText], ledger => searchShop(ledger, searchText), {
    isEnabled: searchText !== '',
    shouldKeepPreviousData: true,
  });
  const openScanner = () => setIsScanning(true);

  function searchBarcode(barcode: string) {
    setIsScanning(false);
    setText(barcode);
  }

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      search={{
        value: text,
        onChangeText: setText,
        placeholder: t('placeholder'),
        onScanPress: openScanner,
        autoFocus: true,
      }}
    >
      {searchText === '' ? (
        <EmptyState
          icon="search-outline"
          title={t('promptTitle')}
          message={t('promptMessage')}
          action={{ label: t('scanForPrice'), icon: 'barcode-outline', onPress: openScanner }}
        />
      ) : (
        <QueryState query={query} skeleton={<ListSkeleton />}>
          {results => <SearchResults results={results} searchText={searchText} />}
        </QueryState>
      )}
      {isScanning && <ScannerSheet onScan={searchBarcode} onClose={() => setIsScanning(false)} />}
    </Screen>
  );
}
