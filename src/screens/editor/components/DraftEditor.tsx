import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Screen } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { calculateDraftTotals, type Draft } from '../../../domain/draft';
import { useLedger } from '../../../hooks/useLedger';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { getToday } from '../../../services/ledger';
import { getRecord } from '../../../services/records/getRecords';
import { toTradeInput } from '../toTradeInput';
import { useDraft } from '../useDraft';
import { useDraftLines } from '../useDraftLines';
import { useDraftParty } from '../useDraftParty';
import { usePostDocument } from '../usePostDocument';
import { DraftFooter } from './DraftFooter';
import { DraftLineList } from './DraftLineList';
import { DraftNotices } from './DraftNotices';
import { DraftSheets, type DraftSheetName } from './DraftSheets';
import { PartyCard } from './PartyCard';
import { TotalsCard } from './TotalsCard';

/** The editor of sales, purchases, orders and returns without an original. */
export function DraftEditor({ initialDraft }: { initialDraft: Draft }) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useRootNavigation();
  const ledger = useLedger();
  const formatters = useFormatters();
  const [sheetName, openSheet] = useState<DraftSheetName | null>(null);

  const controls = useDraft(initialDraft);
  const { draft, getDraft, updateDraft } = controls;
  const { party, pricing, selectParty } = useDraftParty(controls);
  const lineControls = useDraftLines(controls, pricing);
  const posting = usePostDocument(controls.removeDraft);
  const totals = useMemo(() => calculateDraftTotals(draft), [draft]);
  const { data: store } = useLedgerQuery(['store', draft.storeId], current =>
    getRecord(current, 'stores', draft.storeId),
  );

  function changePaidAmount(paidAmount: number | null) {
    updateDraft({ paidAmount });
    openSheet(isPartyMissing() ? 'debtor' : null);
  }

  function isPartyMissing(): boolean {
    return getDraft().partyId === null && calculateDraftTotals(getDraft()).unpaid > 0;
  }

  function saveDraft() {
    const unpricedLine = getDraft().lines.find(line => line.priceSource === 'missing');
    if (unpricedLine) lineControls.openLine(unpricedLine);
    else if (isPartyMissing()) openSheet('debtor');
    else posting.submitDocument(toTradeInput(getDraft()));
  }

  const date = formatters.formatDate(draft.businessDate ?? getToday(ledger), 'weekdayAndDate');
  return (
    <Screen
      layout="fill"
      title={t(`types.${draft.type}.${draft.replacedDocumentId ? 'correctTitle' : 'title'}`)}
      subtitle={[date, store?.name].filter(Boolean).join(' · ')}
      onClose={navigation.goBack}
      actions={[
        {
          icon: 'ellipsis-horizontal',
          label: t('common:moreActions'),
          onPress: () => openSheet('menu'),
        },
      ]}
      footer={
        <DraftFooter
          draft={draft}
          totals={totals}
          isSaving={posting.isPending}
          onSave={saveDraft}
        />
      }
    >
      <DraftLineList
        controls={controls}
        lineControls={lineControls}
        pricing={pricing}
        partyCard={<PartyCard draft={draft} party={party} onPress={() => openSheet('party')} />}
        notices={<DraftNotices draft={draft} />}
        totalsCard={
          <TotalsCard
            draft={draft}
            totals={totals}
            onOpenSheet={openSheet}
            onPaidAmountChange={changePaidAmount}
          />
        }
      />
      <DraftSheets
        sheetName={sheetName}
        onOpenSheet={openSheet}
        controls={controls}
        totals={totals}
        onPartyChange={selectParty}
        onPaidAmountChange={changePaidAmount}
      />
      {posting.creditLimitError && (
        <ConfirmSheet
          title={t('creditLimit.title')}
          message={getErrorMessage(posting.creditLimitError, formatters)}
          confirmLabel={t('creditLimit.confirm')}
          onConfirm={() =>
            posting.submitDocument({ ...toTradeInput(draft), isCreditLimitOverridden: true })
          }
          onClose={posting.clearCreditLimitError}
        />
      )}
    </Screen>
  );
}
