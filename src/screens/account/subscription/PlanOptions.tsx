import { useTranslation } from 'react-i18next';
import { Column, ListSkeleton, Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useSession } from '../../../hooks/useSession';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { PlanOption } from './PlanOption';
import type { PlanSelection } from './usePlanSelection';

interface PlanOptionsProps {
  selection: PlanSelection;
  isDisabled: boolean;
  onSelect: (planId: string) => void;
}

export function PlanOptions({ selection, isDisabled, onSelect }: PlanOptionsProps) {
  const { t } = useTranslation(['account', 'common']);
  const formatters = useFormatters();
  const { planId } = useSession().shop;
  const { catalogQuery, selectedOffer } = selection;

  if (catalogQuery.data === undefined) {
    return catalogQuery.error ? (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={getErrorMessage(catalogQuery.error, formatters)}
        action={{ label: t('common:retry'), onPress: () => void catalogQuery.refetch() }}
      />
    ) : (
      <ListSkeleton rowCount={3} />
    );
  }
  return (
    <Column gap="sm">
      {catalogQuery.data.offers.map(offer => (
        <PlanOption
          key={offer.id}
          offer={offer}
          isSelected={offer === selectedOffer}
          isCurrent={offer.id === planId}
          isDisabled={isDisabled}
          onPress={() => onSelect(offer.id)}
        />
      ))}
      {selection.isBoughtElsewhere && <Notice message={t('subscription.boughtElsewhere')} />}
      {selection.isSelectionTooSmall && (
        <Notice
          tone="warning"
          message={t('subscription.tooSmall', { staffLimit: selectedOffer?.staffLimit })}
        />
      )}
    </Column>
  );
}
