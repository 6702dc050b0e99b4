import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button, CardList, NumberSheet, Screen, useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { createId } from '../../../domain/ids';
import { QUANTITY_SCALE } from '../../../domain/units';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useProductList } from '../../../hooks/useProductList';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { StockInput } from '../../../services/documents/documentInput';
import { postDocument } from '../../../services/documents/postDocument';
import type { StockedProduct } from '../../../services/products/productQueries';
import { ProductRow } from '../../goods/components/ProductRow';
import { useProductFinder } from '../components/useProductFinder';
import { MovementLineList } from './MovementLineList';
import { useMovementLines, type MovementLine } from './useMovementLines';

export type MovementDetails = Pick<StockInput, 'category' | 'destinationId'>;

interface MovementEditorProps {
  type: 'writeOff' | 'stockTransfer';
  /** The store that the goods leave. */
  storeId: string;
  /** The fields above the lines. */
  header: ReactNode;
  /** Calls `post` when the header's fields are valid. */
  onSave: (post: (details: MovementDetails) => void) => void;
}

function SearchResults({
  query,
  storeId,
  onSelect,
}: {
  query: string;
  storeId: string;
  onSelect: (product: StockedProduct) => void;
}) {
  const list = useProductList({ query, storeId });
  return (
    <CardList
      {...list}
      isFiltered
      getKey={product => product.id}
      renderItem={product => <ProductRow product={product} onPress={() => onSelect(product)} />}
    />
  );
}

/** The screen of a document that takes quantities out of a store and has no prices. */
export function MovementEditor({ type, storeId, header, onSave }: MovementEditorProps) {
  const { t } = useTranslation(['stock', 'common']);
  const { formatQuantityInput, formatUnit } = useFormatters();
  const fields = useFieldSchemas();
  const navigation = useRootNavigation();
  const searchInput = useRef<TextInput>(null);
  const [documentId] = useState(createId);
  const { lines, addQuantity, setQuantity } = useMovementLines();
  const [openLine, setOpenLine] = useState<MovementLine | null>(null);
  const allowLeave = useUnsavedChangesGuard(lines.length > 0);
  const { search, scanner } = useProductFinder({
    storeId,
    isPaused: openLine !== null,
    onScan: ({ product, pack }) => addQuantity(product, pack?.factor ?? QUANTITY_SCALE),
  });
  const posting = useLedgerMutation(postDocument, {
    onSuccess: () => {
      allowLeave();
      navigation.replace('DocumentDetail', { documentId, isJustSaved: true });
    },
  });

  function postLines(details: MovementDetails) {
    const inputLines = lines.map(({ product, quantity }) => ({ productId: product.id, quantity }));
    posting.mutate({ ...details, id: documentId, type, storeId, lines: inputLines });
  }

  function selectProduct(product: StockedProduct) {
    addQuantity(product, QUANTITY_SCALE);
    search.onChangeText('');
  }

  return (
    <Screen
      layout="fill"
      title={t(`common:documentTypes.${type}`)}
      onClose={navigation.goBack}
      search={{ ...search, ref: searchInput }}
      footer={
        <Button
          label={t(`${type}.save`)}
          isDisabled={lines.length === 0}
          isLoading={posting.isPending}
          onPress={() => onSave(postLines)}
        />
      }
    >
      {scanner}
      {search.value === '' ? (
        <MovementLineList
          storeId={storeId}
          lines={lines}
          setQuantity={setQuantity}
          header={header}
          onLinePress={setOpenLine}
          onAddPress={() => searchInput.current?.focus()}
        />
      ) : (
        <SearchResults query={search.value} storeId={storeId} onSelect={selectProduct} />
      )}
      {openLine && (
        <NumberSheet
          title={openLine.product.name}
          label={t('common:fields.quantity')}
          suffix={formatUnit(openLine.product.unit, 0)}
          initialText={formatQuantityInput(openLine.quantity)}
          schema={fields.countedQuantity}
          onSubmit={quantity => {
            setQuantity(openLine, quantity);
            setOpenLine(null);
          }}
          onClose={() => setOpenLine(null)}
        />
      )}
    </Screen>
  );
}
