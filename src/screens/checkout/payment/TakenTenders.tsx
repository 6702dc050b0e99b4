import { useTranslation } from 'react-i18next';
import { Icon, IconButton, ListRow, RowGroup } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { tenderRemoved } from '../../../features/cartSlice';
import { useAppDispatch, useAppSelector } from '../../../features/store';
import { useFundAccounts } from '../../funds/useFundAccounts';

/** The parts of a split payment so far. */
export function TakenTenders() {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatters();
  const dispatch = useAppDispatch();
  const tenders = useAppSelector(state => state.cart.current.tenders);
  const { data: accounts = [] } = useFundAccounts({ isArchivedIncluded: true });
  return (
    <RowGroup>
      {tenders.map(({ method, fundAccountId, amount }, index) => {
        const name =
          accounts.find(({ id }) => id === fundAccountId)?.name ?? t(`payment.methods.${method}`);
        return (
          <ListRow
            key={index}
            leading={<Icon name="checkmark-circle" color="success" />}
            title={name}
            value={formatMoney(amount)}
            trailing={
              <IconButton
                icon="close"
                label={t('payment.removePart', { name })}
                onPress={() => dispatch(tenderRemoved(index))}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
