import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components';
import { createId } from '../../domain/ids';
import { toDiscountRate } from '../../domain/memberDiscount';
import { memberChanged } from '../../features/cartSlice';
import { useAppDispatch } from '../../features/store';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import type { Ledger } from '../../services/ledger';
import { getMemberCard } from '../../services/members/memberQueries';
import {
  createMember,
  suggestCardNumber,
  updateMember,
  type MemberFields,
} from '../../services/members/saveMember';
import { MemberForm } from './components/MemberForm';

async function getInitialFields(
  ledger: Ledger,
  memberId: string | undefined,
): Promise<MemberFields> {
  if (memberId) return getMemberCard(ledger, memberId);
  const cardNumber = await suggestCardNumber(ledger);
  return { cardNumber, name: '', phone: null, partyId: null, discountRate: toDiscountRate(0) };
}

export function MemberFormScreen({ navigation, route }: RootScreenProps<'MemberForm'>) {
  const { memberId, isForCart = false } = route.params ?? {};
  const { t } = useTranslation('members');
  const dispatch = useAppDispatch();
  const [newMemberId] = useState(createId);
  const query = useLedgerQuery(['memberForm', memberId], ledger =>
    getInitialFields(ledger, memberId),
  );
  const title = memberId ? t('form.editTitle') : t('new');

  function leaveForm() {
    if (isForCart) dispatch(memberChanged(newMemberId));
    if (memberId || isForCart) navigation.goBack();
    else navigation.replace('MemberDetail', { memberId: newMemberId });
  }

  if (!query.data) {
    return <PendingScreen title={title} onClose={navigation.goBack} query={query} />;
  }
  return (
    <MemberForm
      title={title}
      initialFields={query.data}
      saveMember={(ledger, fields, changes) =>
        memberId
          ? updateMember(ledger, memberId, changes)
          : createMember(ledger, newMemberId, fields)
      }
      onSaved={leaveForm}
      onClose={navigation.goBack}
    />
  );
}
