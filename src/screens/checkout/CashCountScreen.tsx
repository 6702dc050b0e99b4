import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipGroup,
  LockedState,
  NumberField,
  QueryState,
  Screen,
  useFieldSchemas,
} from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { getCashDifference } from '../../domain/cashDifference';
import { createId } from '../../domain/ids';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { usePermission } from '../../hooks/usePermission';
import { useToday } from '../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { RootScreenProps } from '../../navigation/types';
import { getCashSummary } from '../../services/cashCount/getCashSummary';
import { useFundAccounts } from '../funds/useFundAccounts';
import { CashDifference } from './cashCount/CashDifference';
import { CurrentCashCard } from './cashCount/CurrentCashCard';
import { PostCountSheet } from './cashCount/PostCountSheet';
import { RecentCashCounts } from './cashCount/RecentCashCounts';
import { useCashAccountId } from './useCashAccountId';

export function CashCountScreen({ navigation }: RootScreenProps<'CashCount'>) {
  const { t } = useTranslation('checkout');
  const formatters = useFormatters();
  const fields = useFieldSchemas();
  const today = useToday();
  const canCount = usePermission('funds');
  const ownDrawerId = useCashAccountId();
  const { data: accounts = [] } = useFundAccounts();
  const [documentId] = useState(createId);
  const [selectedDrawerId, setSelectedDrawerId] = useState<string | null>(null);
  const [countedText, setCountedText] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const allowLeave = useUnsavedChangesGuard(countedText !== '');
  const fundAccountId = selectedDrawerId ?? ownDrawerId;
  const query = useLedgerQuery(
    ['cashSummary', fundAccountId, today],
    ledger => getCashSummary(ledger, fundAccountId),
    { isEnabled: canCount },
  );

  const header = { title: t('cashCount.title'), onBack: navigation.goBack };
  if (!canCount) {
    return (
      <Screen {...header}>
        <LockedState />
      </Screen>
    );
  }

  const { data: counted = null, error } = fields.optionalMoney.safeParse(countedText);
  const drawers = accounts.filter(account => account.kind === 'cash');
  return (
    <Screen
      {...header}
      subtitle={formatters.formatDate(today, 'weekdayAndDate')}
      footer={
        <Button
          label={t('cashCount.review')}
          isDisabled={counted === null || !query.data}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {drawers.length > 1 && (
        <ChipGroup
          options={drawers.map(({ id, name }) => ({ value: id, label: name }))}
          value={fundAccountId}
          onChange={setSelectedDrawerId}
        />
      )}
      <QueryState query={query}>
        {summary => (
          <>
            <CurrentCashCard fundAccountId={fundAccountId} summary={summary} />
            <NumberField
              label={t('cashCount.counted')}
              hint={counted === null ? t('cashCount.countedHint') : undefined}
              value={countedText}
              onChangeText={setCountedText}
              error={error && getErrorMessage(error.issues[0]?.message, formatters)}
            />
            {counted !== null && (
              <CashDifference
                fundAccountId={fundAccountId}
                difference={getCashDifference(counted, summary.expected)}
              />
            )}
            <RecentCashCounts fundAccountId={fundAccountId} />
            {isConfirming && counted !== null && (
              <PostCountSheet
                documentId={documentId}
                fundAccountId={fundAccountId}
                counted={counted}
                expected={summary.expected}
                otherAccounts={accounts.filter(account => account.id !== fundAccountId)}
                onPosted={() => {
                  allowLeave();
                  setIsConfirming(false);
                  navigation.replace('CashCountSummary', { documentId });
                }}
                onClose={() => setIsConfirming(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
