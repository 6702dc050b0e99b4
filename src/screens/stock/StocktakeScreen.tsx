import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  Notice,
  RowGroup,
  Screen,
  SegmentedControl,
  SwitchRow,
} from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { MAX_LINE_COUNT } from '../../domain/limits';
import { QUANTITY_SCALE } from '../../domain/units';
import { useLedger } from '../../hooks/useLedger';
import type { RootScreenProps } from '../../navigation/types';
import type { StockedProduct } from '../../services/products/productQueries';
import { StoreField } from './components/StoreField';
import { useProductFinder } from './components/useProductFinder';
import { CountList } from './stocktake/CountList';
import { CountSheet } from './stocktake/CountSheet';
import { useStocktakeDraft } from './stocktake/useStocktakeDraft';

export function StocktakeScreen({ navigation }: RootScreenProps<'Stocktake'>) {
  const { t } = useTranslation(['stock', 'common']);
  const { formatCount } = useFormatters();
  const { actor } = useLedger();
  const [storeId, setStoreId] = useState(actor.storeId);
  const { lines, isFull, countProduct, clearDraft } = useStocktakeDraft(storeId);
  const [view, setView] = useState<'all' | 'counted'>('all');
  const [isTallying, setIsTallying] = useState(false);
  const [openProduct, setOpenProduct] = useState<StockedProduct | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const { search, scanner, isCameraOpen } = useProductFinder({
    storeId,
    isPaused: openProduct !== null || isDiscarding,
    onScan: ({ product, pack }) => {
      if (!isTallying) return setOpenProduct(product);
      countProduct(product.id, pack?.factor ?? QUANTITY_SCALE, 'add');
      setView('counted');
    },
  });

  const header = search.value === '' && (
    <>
      {!isCameraOpen && <StoreField label={t('warehouse')} value={storeId} onChange={setStoreId} />}
      <RowGroup>
        <SwitchRow title={t('stocktake.tally')} value={isTallying} onChange={setIsTallying} />
      </RowGroup>
      <SegmentedControl
        options={[
          { value: 'all', label: t('stocktake.allProducts') },
          {
            value: 'counted',
            label: t('stocktake.countedTab', { total: formatCount(lines.length) }),
          },
        ]}
        value={view}
        onChange={setView}
      />
    </>
  );

  return (
    <Screen
      layout="fill"
      title={t('common:documentTypes.stocktake')}
      subtitle={
        lines.length > 0
          ? t('stocktake.savedProgress', { count: lines.length })
          : t('stocktake.instruction')
      }
      onClose={navigation.goBack}
      actions={[
        lines.length > 0 && {
          icon: 'trash-outline',
          label: t('stocktake.discard'),
          onPress: () => setIsDiscarding(true),
        },
      ]}
      search={search}
      footer={
        <Button
          label={t('stocktake.review')}
          isDisabled={lines.length === 0}
          onPress={() => navigation.navigate('StocktakeReview', { storeId })}
        />
      }
    >
      {scanner}
      {isFull && (
        <Notice
          tone="warning"
          message={t('errors.countFull', { limit: formatCount(MAX_LINE_COUNT) })}
        />
      )}
      <CountList
        storeId={storeId}
        lines={lines}
        searchText={search.value}
        isCountedOnly={view === 'counted'}
        header={header}
        onProductPress={setOpenProduct}
      />
      {openProduct && (
        <CountSheet storeId={storeId} product={openProduct} onClose={() => setOpenProduct(null)} />
      )}
      <ConfirmSheet
        isVisible={isDiscarding}
        isDestructive
        title={t('stocktake.discardTitle')}
        message={t('stocktake.discardMessage', { count: lines.length })}
        confirmLabel={t('common:discard')}
        onConfirm={() => {
          clearDraft();
          setIsDiscarding(false);
        }}
        onClose={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}
