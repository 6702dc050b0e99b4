import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CardList, SearchField, Sheet } from '../../../components';
import type { CartInput } from '../../../domain/cart';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { searchProducts } from '../../../services/products/searchProducts';
import { spacing } from '../../../theme';
import { ProductRow } from '../../goods/components/ProductRow';

interface ProductSearchSheetProps {
  onSelect: (input: CartInput) => void;
  onClose: () => void;
}

/** Also takes a typed code, which is then read like a scan. Mount only while open. */
export function ProductSearchSheet({ onSelect, onClose }: ProductSearchSheetProps) {
  const { t } = useTranslation(['checkout', 'common']);
  const [text, setText] = useState('');
  const query = useLedgerQuery(['checkoutSearch', text], ledger => searchProducts(ledger, text), {
    shouldKeepPreviousData: true,
  });
  const barcode = text.trim();
  const isCode = /^\S*\d{4}\S*$/.test(barcode);
  const submitCode = () => onSelect({ kind: 'barcode', barcode });

  return (
    <Sheet
      title={t('products.search')}
      layout="fill"
      onClose={onClose}
      footer={
        isCode && (
          <Button icon="barcode-outline" label={t('common:scanner.useCode')} onPress={submitCode} />
        )
      }
    >
      <View style={styles.search}>
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmit={() => isCode && submitCode()}
          placeholder={t('products.searchPlaceholder')}
        />
      </View>
      <CardList
        items={query.data}
        query={query}
        isFiltered={barcode !== ''}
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
