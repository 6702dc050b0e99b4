import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormDateField,
  FormNumberField,
  Notice,
  SectionTitle,
  SegmentedControl,
} from '../../../components';
import type { PartyKind } from '../../../domain/masterRecords';
import type { BusinessDate } from '../../../domain/units';
import { usePermission } from '../../../hooks/usePermission';
import { getBalanceStatus } from '../getBalanceStatus';
import type { PartyFormControl } from './partyFormSchema';

interface CreditFieldsProps {
  control: PartyFormControl;
  kind: PartyKind;
  today: BusinessDate;
}

function OpeningDetails({ control, kind, today }: CreditFieldsProps) {
  const { t } = useTranslation('contacts');
  const { field } = useController({ control, name: 'openingDirection' });
  return (
    <>
      <SegmentedControl
        options={[
          { value: 'owed', label: t(`balanceStatuses.${getBalanceStatus({ kind, balance: 1 })}`) },
          {
            value: 'credit',
            label: t(`balanceStatuses.${getBalanceStatus({ kind, balance: -1 })}`),
          },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      <FormDateField
        control={control}
        name="openingDate"
        label={t('form.openingDate')}
        maximumDate={today}
      />
    </>
  );
}

export function CreditFields(props: CreditFieldsProps) {
  const { control, kind } = props;
  const { t } = useTranslation(['contacts', 'common']);
  const canEdit = usePermission('settings');
  const openingText = useWatch({ control, name: 'openingAmount' });
  return (
    <>
      <SectionTitle title={t('form.account')} />
      <Card gap="lg">
        {!canEdit && (
          <Notice tone="neutral" icon="lock-closed-outline" message={t('form.creditLocked')} />
        )}
        <FormNumberField
          control={control}
          name="openingAmount"
          label={t('openingBalance')}
          placeholder={t('common:optional')}
          hint={t('form.openingHint')}
          isDisabled={!canEdit}
        />
        {canEdit && openingText.trim() !== '' && <OpeningDetails {...props} />}
        {kind === 'customer' && (
          <FormNumberField
            control={control}
            name="creditLimit"
            label={t('creditLimit')}
            placeholder={t('form.noLimit')}
            hint={t('form.creditLimitHint')}
            isDisabled={!canEdit}
          />
        )}
      </Card>
    </>
  );
}
