import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, Row } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import {
  setMatchingProductsPublished,
  setProductsPublished,
  type PublishingCounts,
  type PublishingFilter,
} from '../../../services/storefront/publishing';

interface BulkPublishingBarProps {
  filter: PublishingFilter;
  counts: PublishingCounts;
  categoryName?: string;
}

/** Acts on every product that the category and the search leave in the list. */
export function BulkPublishingBar({ filter, counts, categoryName }: BulkPublishingBarProps) {
  const { t } = useTranslation(['storefront', 'common']);
  const { showToast } = useToast();
  const undo = useLedgerMutation(setProductsPublished);
  const publish = useLedgerMutation(setMatchingProductsPublished, {
    onSuccess: (productIds, { isPublished }) =>
      showToast({
        message: t(isPublished ? 'products.publishedToast' : 'products.unpublishedToast', {
          count: productIds.length,
        }),
        action: {
          label: t('common:undo'),
          onPress: () => undo.mutate({ productIds, isPublished: !isPublished }),
        },
      }),
  });
  const summary = t('products.summary', { ...counts });

  return (
    <Column gap="sm">
      <AppText variant="captionStrong" color="textMuted">
        {categoryName ? `${categoryName} · ${summary}` : summary}
      </AppText>
      <Row gap="sm">
        <Button
          label={t('products.unpublishAll')}
          variant="secondary"
          isFlexible
          isLoading={publish.isPending && !publish.variables.isPublished}
          isDisabled={publish.isPending || counts.listedCount === 0}
          onPress={() => publish.mutate({ filter, isPublished: false })}
        />
        <Button
          label={t('products.publishAll')}
          isFlexible
          isLoading={publish.isPending && publish.variables.isPublished}
          isDisabled={publish.isPending || counts.listedCount === counts.pricedCount}
          onPress={() => publish.mutate({ filter, isPublished: true })}
        />
      </Row>
    </Column>
  );
}
