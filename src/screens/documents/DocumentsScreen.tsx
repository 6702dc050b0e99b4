import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, useScannerSheet } from '../../components';
import { selectDrafts } from '../../features/draftsSlice';
import { useAppSelector } from '../../features/store';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useBarcodeLookup } from '../goods/components/useBarcodeLookup';
import { DocumentFilterSheet } from './components/DocumentFilterSheet';
import { DocumentList, type ListFrameProps } from './components/DocumentList';
import { DraftList } from './components/DraftList';
import { NewDocumentSheet } from './components/NewDocumentSheet';
import { SelectionChips } from './components/SelectionChips';
import {
  countFilters,
  EMPTY_SELECTION,
  filterDrafts,
  toDocumentFilter,
  type DocumentSelection,
} from './documentSelection';

export function DocumentsScreen() {
  const { t } = useTranslation('documents');
  const navigation = useRootNavigation();
  const drafts = useAppSelector(selectDrafts);
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const [sheetName, openSheet] = useState<'filter' | 'new' | null>(null);
  const closeSheet = () => openSheet(null);

  function changeSelection(changes: Partial<DocumentSelection>) {
    setSelection(current => ({ ...current, ...changes }));
  }

  // A product's barcode lists its documents. Any other code may be a document's number.
  const { lookUpBarcode, matchSheet } = useBarcodeLookup({
    onMatch: ({ product }) => changeSelection({ product, query: '' }),
    onMiss: query => changeSelection({ query }),
  });
  const { openScanner, scannerSheet } = useScannerSheet(lookUpBarcode);

  const filter = toDocumentFilter(selection);
  const filterCount = countFilters(selection);
  const isNarrowed = filterCount > 0 || selection.query.trim() !== '';
  const frameProps: ListFrameProps = {
    header: (
      <SelectionChips selection={selection} draftCount={drafts.length} onChange={changeSelection} />
    ),
    hasFab: true,
    isFiltered: isNarrowed || selection.group !== 'all',
  };

  return (
    <Screen
      isTab
      layout="fill"
      title={t('title')}
      actions={[
        {
          icon: 'options-outline',
          label: t('filter.title'),
          badgeCount: filterCount,
          onPress: () => openSheet('filter'),
        },
      ]}
      search={{
        value: selection.query,
        onChangeText: query => changeSelection({ query }),
        placeholder: t('list.search'),
        onScanPress: openScanner,
      }}
      fab={{ label: t('new.title'), onPress: () => openSheet('new') }}
    >
      {selection.status === 'draft' ? (
        <DraftList
          {...frameProps}
          drafts={filterDrafts(drafts, filter)}
          isFiltered={drafts.length > 0}
          empty={{
            icon: 'create-outline',
            title: t('list.noDraftsTitle'),
            message: t('list.noDraftsMessage'),
          }}
        />
      ) : (
        <DocumentList
          {...frameProps}
          filter={filter}
          hasDailySales={!isNarrowed && (selection.group === 'all' || selection.group === 'sales')}
          empty={{
            icon: 'receipt-outline',
            title: t('list.emptyTitle'),
            message: t('list.emptyMessage'),
            action: {
              label: t('new.sale'),
              onPress: () => navigation.navigate('DocumentEditor', { type: 'sale' }),
            },
          }}
        />
      )}
      {sheetName === 'filter' && (
        <DocumentFilterSheet
          selection={selection}
          onChange={changeSelection}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'new' && <NewDocumentSheet onClose={closeSheet} />}
      {scannerSheet}
      {matchSheet}
    </Screen>
  );
}
