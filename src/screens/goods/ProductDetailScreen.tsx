import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, QueryState, Screen } from '../../components';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { getProductDetail } from '../../services/products/getProductDetail';
import { restoreProduct } from '../../services/products/removeProduct';
import { ProductFacts } from './detail/ProductFacts';
import { ProductMenu } from './detail/ProductMenu';
import { StockSummary } from './detail/StockSummary';

export function ProductDetailScreen({ route, navigation }: RootScreenProps<'ProductDetail'>) {
  const { productId } = route.params;
  const { t } = useTranslation(['goods', 'common']);
  const query = useLedgerQuery(['productDetail', productId], ledger =>
    getProductDetail(ledger, productId),
  );
  const restoration = useLedgerMutation(restoreProduct);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const product = query.data?.product;
  const isEditable = product !== undefined && !product.isDeleted;

  return (
    <Screen
      title={product?.name ?? t('detail.title')}
      subtitle={product && (product.categoryName ?? t('noCategory'))}
      onBack={navigation.goBack}
      actions={[
        isEditable && {
          icon: 'ellipsis-horizontal',
          label: t('common:moreActions'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
      footer={
        isEditable && (
          <Button
            label={t('form.editTitle')}
            icon="create-outline"
            onPress={() => navigation.navigate('ProductForm', { productId })}
          />
        )
      }
    >
      <QueryState query={query}>
        {detail =>
          detail.product.isDeleted ? (
            <EmptyState icon="trash-outline" tone="neutral" title={t('detail.deletedTitle')} />
          ) : (
            <>
              {detail.product.isArchived && (
                <Notice
                  tone="warning"
                  icon="archive-outline"
                  message={t('detail.archivedNotice')}
                  action={{
                    label: t('common:restore'),
                    onPress: () => restoration.mutate(productId),
                  }}
                />
              )}
              <StockSummary detail={detail} />
              <ProductFacts detail={detail} />
              <ProductMenu
                detail={detail}
                isVisible={isMenuOpen}
                onClose={() => setIsMenuOpen(false)}
              />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
