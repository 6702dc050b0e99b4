import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipGroup,
  DateRangeSheet,
  FieldFrame,
  PickerField,
  Row,
  SelectField,
  Sheet,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { PartyKind } from '../../../domain/masterRecords';
import { useLedger } from '../../../hooks/useLedger';
import { getToday } from '../../../services/ledger';
import { PartyPickerSheet } from '../../contacts/components/PartyPickerSheet';
import { NO_FILTERS, type DocumentSelection, type SelectedStatus } from '../documentSelection';
import { useTypeGroupOptions } from '../useTypeGroupOptions';

const STATUSES: SelectedStatus[] = [
  'posted',
  'unpaid',
  'paid',
  'draft',
  'void',
  'pending',
  'accepted',
  'fulfilled',
  'cancelled',
];
const PARTY_KINDS: PartyKind[] = ['customer', 'supplier'];

interface DocumentFilterSheetProps {
  selection: DocumentSelection;
  /** Each choice applies at once. */
  onChange: (changes: Partial<DocumentSelection>) => void;
  onClose: () => void;
}

export function DocumentFilterSheet({ selection, onChange, onClose }: DocumentFilterSheetProps) {
  const { t } = useTranslation(['documents', 'common']);
  const { formatDateRange } = useFormatters();
  const today = getToday(useLedger());
  const groupOptions = useTypeGroupOptions();
  const [pickerName, openPicker] = useState<PartyKind | 'dates' | null>(null);
  const closePicker = () => openPicker(null);
  const { dateRange, party } = selection;

  return (
    <Sheet
      title={t('filter.title')}
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button
            label={t('filter.clear')}
            variant="secondary"
            onPress={() => onChange({ ...NO_FILTERS, group: 'all' })}
          />
          <Button label={t('common:done')} isFlexible onPress={onClose} />
        </Row>
      }
    >
      <SelectField
        label={t('filter.type')}
        options={groupOptions}
        value={selection.group}
        onChange={group => onChange({ group })}
      />
      <PickerField
        label={t('common:dateRange.title')}
        text={dateRange ? formatDateRange(dateRange) : t('common:dateRange.allDates')}
        icon="calendar-outline"
        onPress={() => openPicker('dates')}
      />
      <Row align="flex-start">
        {PARTY_KINDS.map(kind => (
          <PickerField
            key={kind}
            label={t(`filter.${kind}`)}
            text={party?.kind === kind ? party.name : t('common:all')}
            isFlexible
            onPress={() => openPicker(kind)}
          />
        ))}
      </Row>
      <FieldFrame label={t('filter.status')}>
        <ChipGroup<SelectedStatus | 'all'>
          isWrapped
          options={[
            { value: 'all', label: t('filter.anyStatus') },
            ...STATUSES.map(status => ({ value: status, label: t(`common:statuses.${status}`) })),
          ]}
          value={selection.status ?? 'all'}
          onChange={status => onChange({ status: status === 'all' ? null : status })}
        />
      </FieldFrame>
      {pickerName === 'dates' && (
        <DateRangeSheet
          value={dateRange}
          today={today}
          onChange={range => onChange({ dateRange: range })}
          onClear={() => onChange({ dateRange: null })}
          onClose={closePicker}
        />
      )}
      {pickerName && pickerName !== 'dates' && (
        <PartyPickerSheet
          kind={pickerName}
          selectedPartyId={party?.id}
          canCreate={false}
          onSelect={selected => onChange({ party: selected })}
          onClose={closePicker}
        />
      )}
    </Sheet>
  );
}
