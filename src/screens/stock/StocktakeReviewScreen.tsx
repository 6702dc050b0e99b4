import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardList,
  Notice,
  Row,
  Screen,
  SectionTitle,
  StatCard,
  SummaryRow,
} from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { summarizeCount, type StocktakeSummary } from '../../domain/stocktake';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { usePermission } from '../../hooks/usePermission';
import type { RootScreenProps } from '../../navigation/types';
import { postDocument } from '../../services/documents/postDocument';
import type { StockedProduct } from '../../services/products/productQueries';
import { reviewStocktake } from '../../services/stock/reviewStocktake';
import { useStoreOptions } from './components/useStoreOptions';
import { CountSheet } from './stocktake/CountSheet';
import { DifferenceRow } from './stocktake/DifferenceRow';
import { useStocktakeDraft } from './stocktake/useStocktakeDraft';

function SummaryCards({ matchCount, shortCount, extraCount }: StocktakeSummary) {
  const { t } = useTranslation('stock');
  const { formatCount } = useFormatters();
  return (
    <>
      <Row gap="sm" align="stretch">
        <StatCard
          variant="count"
          label={t('review.match')}
          value={formatCount(matchCount)}
          valueColor="success"
        />
        <StatCard
          variant="count"
          label={t('review.short')}
          value={formatCount(shortCount)}
          valueColor="danger"
        />
        <StatCard
          variant="count"
          label={t('review.extra')}
          value={formatCount(extraCount)}
          valueColor="info"
        />
      </Row>
      {shortCount + extraCount > 0 && <SectionTitle title={t('review.differences')} />}
    </>
  );
}

export function StocktakeReviewScreen({ route, navigation }: RootScreenProps<'StocktakeReview'>) {
  const { storeId } = route.params;
  const { t } = useTranslation('stock');
  const { formatSignedMoney } = useFormatters();
  const isCostVisible = usePermission('reports');
  const storeName = useStoreOptions().find(store => store.value === storeId)?.label;
  const draft = useStocktakeDraft(storeId);
  const [openProduct, setOpenProduct] = useState<StockedProduct | null>(null);
  const query = useLedgerQuery(
    ['stocktakeReview', storeId, draft.lines],
    ledger => reviewStocktake(ledger, storeId, draft.lines),
    { shouldKeepPreviousData: true },
  );
  const posting = useLedgerMutation(postDocument, {
    onSuccess: document => {
      navigation.popToTop();
      navigation.navigate('DocumentDetail', { documentId: document.id, isJustSaved: true });
      draft.clearDraft();
    },
  });

  const { lines = [], uncountedCount = 0 } = query.data ?? {};
  const summary = summarizeCount(lines);
  const differences = lines.filter(line => line.difference !== 0);
  const footer = (
    <>
      {isCostVisible && (
        <SummaryRow
          label={t('review.valueChange')}
          value={formatSignedMoney(summary.valueChange)}
          valueColor={summary.valueChange < 0 ? 'danger' : 'text'}
        />
      )}
      <Button
        label={
          differences.length > 0
            ? t('review.post', { count: differences.length })
            : t('review.postMatching')
        }
        isLoading={posting.isPending}
        isDisabled={lines.length === 0 || query.isPlaceholderData}
        onPress={() =>
          draft.documentId &&
          posting.mutate({ id: draft.documentId, type: 'stocktake', storeId, lines })
        }
      />
    </>
  );

  return (
    <Screen
      layout="fill"
      title={t('review.title')}
      subtitle={[storeName, t('review.countedCount', { count: draft.lines.length })]
        .filter(Boolean)
        .join(' · ')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <CardList
        items={query.data && differences}
        query={query}
        getKey={line => line.productId}
        renderItem={line => (
          <DifferenceRow line={line} onPress={() => setOpenProduct(line.product)} />
        )}
        header={query.data && <SummaryCards {...summary} />}
        empty={
          lines.length > 0
            ? { icon: 'checkmark', tone: 'success', title: t('review.allMatch') }
            : { icon: 'clipboard-outline', title: t('stocktake.nothingCountedTitle') }
        }
        footer={
          uncountedCount > 0 && (
            <Notice message={t('review.uncounted', { count: uncountedCount })} />
          )
        }
      />
      {openProduct && (
        <CountSheet storeId={storeId} product={openProduct} onClose={() => setOpenProduct(null)} />
      )}
    </Screen>
  );
}
