import { useTranslation } from 'react-i18next';
import { ActionSheet, ConfirmSheet } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { isReturnType } from '../../../domain/documentTypes';
import { getPartyKind, isDraftEmpty, type DraftTotals } from '../../../domain/draft';
import type { Money } from '../../../domain/units';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { PartySummary } from '../../../services/parties/partyQueries';
import { PartyPickerSheet } from '../../contacts/components/PartyPickerSheet';
import type { DraftControls } from '../useDraft';
import { DetailsSheet } from './DetailsSheet';
import { DiscountSheet } from './DiscountSheet';
import { PaymentSheet } from './PaymentSheet';

export type DraftSheetName =
  'menu' | 'party' | 'debtor' | 'discount' | 'payment' | 'details' | 'discard';

interface DraftSheetsProps {
  sheetName: DraftSheetName | null;
  onOpenSheet: (sheetName: DraftSheetName | null) => void;
  controls: DraftControls;
  totals: DraftTotals;
  onPartyChange: (party: PartySummary | null) => void;
  onPaidAmountChange: (paidAmount: Money | null) => void;
}

export function DraftSheets(props: DraftSheetsProps) {
  const { sheetName, onOpenSheet, controls, totals, onPartyChange } = props;
  const { draft, updateDraft } = controls;
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useRootNavigation();
  const { formatMoney } = useFormatters();
  const onClose = () => onOpenSheet(null);
  const hasLines = draft.lines.length > 0;

  function applyChanges(changes: Parameters<typeof updateDraft>[0]) {
    updateDraft(changes);
    onClose();
  }

  function discardDraft() {
    onClose();
    controls.removeDraft();
    navigation.goBack();
  }

  switch (sheetName) {
    case null:
      return null;
    case 'menu':
      return (
        <ActionSheet
          title={t(`common:documentTypes.${draft.type}`)}
          onClose={onClose}
          actions={[
            {
              label: t('details.title'),
              icon: 'calendar-outline',
              onPress: () => onOpenSheet('details'),
            },
            hasLines && {
              label: t('common:fields.discount'),
              icon: 'pricetag-outline',
              onPress: () => onOpenSheet('discount'),
            },
            hasLines &&
              draft.type !== 'order' && {
                label: t(isReturnType(draft.type) ? 'refund.title' : 'payment.title'),
                icon: 'cash-outline',
                onPress: () => onOpenSheet('payment'),
              },
            !isDraftEmpty(draft) && {
              label: t('draft.discard'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => onOpenSheet('discard'),
            },
          ]}
        />
      );
    case 'party':
      return (
        <PartyPickerSheet
          kind={getPartyKind(draft.type)}
          selectedPartyId={draft.partyId}
          onSelect={onPartyChange}
          onClear={() => onPartyChange(null)}
          onClose={onClose}
        />
      );
    case 'debtor':
      return (
        <PartyPickerSheet
          kind={getPartyKind(draft.type)}
          title={t(draft.type === 'sale' ? 'party.whoOwes' : 'party.whoseAccount')}
          subtitle={t('party.nameIsEnough', { amount: formatMoney(totals.unpaid) })}
          onSelect={onPartyChange}
          onClose={onClose}
        />
      );
    case 'discount':
      return (
        <DiscountSheet
          discount={draft.discount}
          subtotal={totals.subtotal}
          onSubmit={discount => applyChanges({ discount })}
          onClose={onClose}
        />
      );
    case 'payment':
      return (
        <PaymentSheet
          draft={draft}
          totals={totals}
          onAccountChange={fundAccountId => updateDraft({ fundAccountId, splitPayments: [] })}
          onSubmit={props.onPaidAmountChange}
          onClose={onClose}
        />
      );
    case 'details':
      return (
        <DetailsSheet
          details={draft}
          isCorrection={draft.replacedDocumentId !== null}
          onSubmit={applyChanges}
          onClose={onClose}
        />
      );
    case 'discard':
      return (
        <ConfirmSheet
          title={t('draft.discardTitle')}
          message={t('draft.discardMessage')}
          confirmLabel={t('common:discard')}
          isDestructive
          onConfirm={discardDraft}
          onClose={onClose}
        />
      );
  }
}
