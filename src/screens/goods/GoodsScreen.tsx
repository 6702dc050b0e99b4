import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  CardList,
  ChipGroup,
  OptionSheet,
  Screen,
  useScannerSheet,
} from '../../components';
import { useToast } from '../../context/ToastContext';
import { isNumericBarcode } from '../../domain/isNumericBarcode';
import { usePermission } from '../../hooks/usePermission';
import { useProductList } from '../../hooks/useProductList';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { PRODUCT_SORTS, type ProductSort } from '../../services/products/listProducts';
import { GoodsMenu } from './components/GoodsMenu';
import { ProductRow } from './components/ProductRow';
import { useBarcodeLookup } from './components/useBarcodeLookup';
import { useGoodsFilter } from './components/useGoodsFilter';

export function GoodsScreen() {
  const { t } = useTranslation(['goods', 'dataTransfer', 'common']);
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const canImport = usePermission('settings');
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState<ProductSort>('name');
  const [openSheet, setOpenSheet] = useState<'sort' | 'menu' | null>(null);
  const { chips, selectedChip, selectChip, isShopEmpty } = useGoodsFilter();
  const { items: products, query } = useProductList({
    ...selectedChip.filter,
    query: searchText,
    sort,
  });

  const closeSheet = () => setOpenSheet(null);
  const openProduct = (productId: string) => navigation.navigate('ProductDetail', { productId });
  const addProduct = { label: t('addProduct'), onPress: () => navigation.navigate('ProductForm') };
  const { lookUpBarcode, matchSheet } = useBarcodeLookup({
    onMatch: ({ product }) => openProduct(product.id),
    onMiss: barcode => {
      showToast({ message: t('list.unknownBarcode', { barcode }), tone: 'info' });
      navigation.navigate('ProductForm', { barcode });
    },
  });
  const { openScanner, scannerSheet } = useScannerSheet(lookUpBarcode);

  function submitSearch(text: string) {
    if (!isNumericBarcode(text)) return Keyboard.dismiss();
    setSearchText('');
    lookUpBarcode(text.trim());
  }

  return (
    <Screen
      isTab
      layout="fill"
      title={t('title')}
      actions={[
        { icon: 'swap-vertical', label: t('list.sort'), onPress: () => setOpenSheet('sort') },
        {
          icon: 'ellipsis-horizontal',
          label: t('common:moreActions'),
          onPress: () => setOpenSheet('menu'),
        },
      ]}
      search={{
        value: searchText,
        onChangeText: setSearchText,
        onSubmit: submitSearch,
        placeholder: t('list.searchPlaceholder'),
        onScanPress: openScanner,
      }}
      fab={products?.length === 0 && searchText === '' ? undefined : addProduct}
    >
      <CardList
        hasFab
        items={products}
        query={query}
        getKey={product => product.id}
        renderItem={product => (
          <ProductRow product={product} onPress={() => openProduct(product.id)} />
        )}
        header={
          !isShopEmpty && (
            <ChipGroup options={chips} value={selectedChip.value} onChange={selectChip} />
          )
        }
        isFiltered={searchText !== ''}
        empty={{
          icon: 'cube-outline',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
          action: addProduct,
          children: canImport && (
            <Button
              variant="secondary"
              label={t('dataTransfer:import.fromFile')}
              onPress={() => navigation.navigate('Import', { kind: 'products' })}
            />
          ),
        }}
      />
      <OptionSheet
        isVisible={openSheet === 'sort'}
        title={t('list.sort')}
        options={PRODUCT_SORTS.map(value => ({ value, label: t(`sorts.${value}`) }))}
        value={sort}
        onChange={setSort}
        onClose={closeSheet}
      />
      {scannerSheet}
      <GoodsMenu isVisible={openSheet === 'menu'} onClose={closeSheet} />
      {matchSheet}
    </Screen>
  );
}
