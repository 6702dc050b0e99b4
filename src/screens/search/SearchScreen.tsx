import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState, ListSkeleton, QueryState, Screen, useScannerSheet } from '../../components';
import { isNumericBarcode } from '../../domain/isNumericBarcode';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { searchShop } from '../../services/search/searchShop';
import { SearchResults } from './components/SearchResults';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>) {
  const { t } = useTranslation(['search', 'common']);
  const [text, setText] = useState('');
  // Held apart from the field, so that a hardware scanner's next code is not appended to it.
  const [scannedBarcode, setScannedBarcode] = useState('');
  const searchText = text.trim() || scannedBarcode;
  const query = useLedgerQuery(['search', searchText], ledger => searchShop(ledger, searchText), {
    isEnabled: searchText !== '',
    shouldKeepPreviousData: true,
  });
  const { openScanner, scannerSheet } = useScannerSheet(searchBarcode);

  function searchBarcode(barcode: string) {
    setText('');
    setScannedBarcode(barcode);
  }

  function changeText(typedText: string) {
    setText(typedText);
    setScannedBarcode('');
  }

  function submitText(submittedText: string) {
    if (isNumericBarcode(submittedText)) searchBarcode(submittedText.trim());
    else Keyboard.dismiss();
  }

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      search={{
        value: text,
        onChangeText: changeText,
        onSubmit: submitText,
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
      {scannerSheet}
    </Screen>
  );
}
