import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CardList, SearchField, Sheet } from '../../../components';
import type { CartInput } from '../../../domain/cart';
import { cleanName, normalizeText } from '../../../domain/text';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { searchProducts } from '../../../services/products/searchProducts';
import { spacing } from '../../../theme';
import { ProductRow } from '../../goods/components/ProductRow';

interface ProductSearchSheetProps {
  onSelect: (input: CartInput) => void;
  /** Receives a typed name that no product has. */
  onCreate: (name: string) => void;
  onClose: () => void;
}

/** One word with a run of digits is a barcode or a card number, not a name. */
function isCode(text: string): boolean {
  return /\d{4}/.test(text) && !/\s/.test(text.trim());
}

/** Also takes a typed code, which is then read like a scan. Mount only while open. */
export function ProductSearchSheet({ onSelect, onCreate, onClose }: ProductSearchSheetProps) {
  const { t } = useTranslation(['checkout', 'common', 'editor']);
  const [text, setText] = useState('');
  const query = useLedgerQuery(['checkoutSearch', text], ledger => searchProducts(ledger, text), {
    shouldKeepPreviousData: true,
  });

  function submitCode(typedText: string) {
    if (isCode(typedText)) onSelect({ kind: 'barcode', barcode: typedText.trim() });
  }

  function renderFooter() {
    if (isCode(text)) {
      const label = t('common:scanner.useCode');
      return <Button icon="barcode-outline" label={label} onPress={() => submitCode(text)} />;
    }
    const name = cleanName(text);
    const isKnown = query.data?.some(
      product => normalizeText(product.name) === normalizeText(name),
    );
    if (name === '' || isKnown) return null;
    const label = t('editor:search.addNamed', { name });
    return <Button variant="secondary" icon="add" label={label} onPress={() => onCreate(name)} />;
  }

  return (
    <Sheet title={t('products.search')} layout="fill" onClose={onClose} footer={renderFooter()}>
      <View style={styles.search}>
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmit={submitCode}
          placeholder={t('products.searchPlaceholder')}
        />
      </View>
      <CardList
        items={query.data}
        query={query}
        isFiltered={text.trim() !== ''}
        empty={{
          icon: 'cube-outline',
          title: t('products.emptyTitle'),
          message: t('products.emptyMessage'),
        }}
        getKey={product => product.id}
        renderItem={product => (
          <ProductRow
            product={product}
            onPress={() => onSelect({ kind: 'product', productId: product.id })}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg } });
