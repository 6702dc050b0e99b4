import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, ChipRow, Column, Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { countOpenOrders } from '../../../services/documentQueries/documentCounts';
import { countFilters, type DocumentSelection } from '../documentSelection';
import { useTypeGroupOptions } from '../useTypeGroupOptions';

interface SelectionChipsProps {
  selection: DocumentSelection;
  draftCount: number;
  onChange: (changes: Partial<DocumentSelection>) => void;
}

/** The type chips, then one removable chip for each active filter. */
export function SelectionChips({ selection, draftCount, onChange }: SelectionChipsProps) {
  const { t } = useTranslation(['documents', 'common']);
  const { formatDateRange, formatCount } = useFormatters();
  const { data: openOrderCount = 0 } = useLedgerQuery(['openOrderCount'], countOpenOrders);
  const options = useTypeGroupOptions().map(option =>
    option.value === 'orders' && openOrderCount > 0
      ? { ...option, label: `${option.label} ${formatCount(openOrderCount)}` }
      : option,
  );

  const { status, dateRange, party, product } = selection;
  const filterLabels = {
    status: status && t(`common:statuses.${status}`),
    dateRange: dateRange && formatDateRange(dateRange),
    party: party?.name,
    product: product?.name,
  };
  const hasFilters = countFilters(selection) > 0;
  return (
    <Column gap="xs">
      <ChipGroup
        options={options}
        value={selection.group}
        onChange={group => onChange({ group })}
      />
      {hasFilters && (
        <ChipRow isWrapped>
          {Object.entries(filterLabels).map(
            ([field, label]) =>
              label && (
                <Chip
                  key={field}
                  icon="close"
                  label={label}
                  accessibilityLabel={t('filter.remove', { name: label })}
                  onPress={() => onChange({ [field]: null })}
                />
              ),
          )}
        </ChipRow>
      )}
      {!hasFilters && draftCount > 0 && (
        <Notice
          tone="info"
          icon="time-outline"
          message={t('list.draftCount', { count: draftCount })}
          action={{
            label: t('list.showDrafts'),
            onPress: () => onChange({ status: 'draft', group: 'all' }),
          }}
        />
      )}
    </Column>
  );
}
