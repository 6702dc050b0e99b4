import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField, OptionSheet, SelectField, type SheetOption } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useFundAccounts } from '../useFundAccounts';
import { FundAccountTile } from './FundAccountTile';

interface FundAccountPickerProps {
  value: string | null;
  onChange: (fundAccountId: string) => void;
}

/** An archived account is offered only while it is selected, as when correcting a document. */
function useFundAccountOptions(selectedId: string | null): SheetOption<string>[] {
  const { formatMoney } = useFormatters();
  const { data: accounts = [] } = useFundAccounts({ isArchivedIncluded: true });
  return accounts
    .filter(account => !account.isArchived || account.id === selectedId)
    .map(account => ({
      value: account.id,
      label: account.name,
      description: account.balance === null ? undefined : formatMoney(account.balance),
      leading: <FundAccountTile account={account} />,
    }));
}

/** Mount only while open. Closes itself after a choice. */
export function FundAccountSheet({
  title,
  ...props
}: FundAccountPickerProps & { title?: string; onClose: () => void }) {
  const { t } = useTranslation('funds');
  const options = useFundAccountOptions(props.value);
  return <OptionSheet {...props} title={title ?? t('account')} options={options} />;
}

export function FundAccountField({
  label,
  ...props
}: FundAccountPickerProps & { label?: string; error?: string; isFlexible?: boolean }) {
  const { t } = useTranslation('funds');
  const options = useFundAccountOptions(props.value);
  return (
    <SelectField
      {...props}
      label={label ?? t('account')}
      placeholder={t('chooseAccount')}
      options={options}
    />
  );
}

export function FormFundAccountField<Values extends FieldValues, Output>(props: {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}) {
  const { t } = useTranslation('funds');
  const options = useFundAccountOptions(useWatch({ control: props.control, name: props.name }));
  return <FormSelectField {...props} placeholder={t('chooseAccount')} options={options} />;
}
