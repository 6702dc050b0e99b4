import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Notice, Screen, SectionTitle } from '../../../components';
import { createId } from '../../../domain/ids';
import { getRefundMethod, getReturnedQuantities, planReturn } from '../../../domain/returnDraft';
import { indexBy } from '../../../domain/collections';
import { listLineProductIds } from '../../../domain/draft';
import type { Quantity } from '../../../domain/units';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { PreparedReturn } from '../../../services/documentQueries/prepareReturn';
import { getRecords } from '../../../services/records/getRecords';
import { usePostDocument } from '../usePostDocument';
import { DetailsSheet, type DocumentDetails } from './DetailsSheet';
import { RefundCard } from './RefundCard';
import { ReturnLineRow } from './ReturnLineRow';
import { TotalBar } from './TotalBar';

/** A return that starts from its original, whose prices and discount it takes. */
export function ReturnEditor({ basis, replaced }: PreparedReturn) {
  const { t } = useTranslation(['editor', 'documents']);
  const navigation = useRootNavigation();
  const { original } = basis;
  const type = original.type === 'sale' ? 'saleReturn' : 'purchaseReturn';

  const [id] = useState(createId);
  const [initialQuantities] = useState(() => getReturnedQuantities(replaced));
  const [quantities, setQuantities] = useState(initialQuantities);
  const [method, setMethod] = useState(() => getRefundMethod(replaced));
  const [editedDetails, setEditedDetails] = useState<DocumentDetails | null>(null);
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const details = editedDetails ?? replaced ?? { businessDate: null, note: '' };

  const plan = useMemo(() => planReturn(basis, quantities, method), [basis, quantities, method]);
  const allowLeave = useUnsavedChangesGuard(
    quantities !== initialQuantities || editedDetails !== null,
  );
  const posting = usePostDocument(allowLeave);
  const { data: products } = useLedgerQuery(['returnProducts', original.id], async ledger =>
    indexBy(
      await getRecords(ledger, 'products', listLineProductIds(original.lines)),
      item => item.id,
    ),
  );

  function changeQuantity(lineIndex: number, quantity: Quantity) {
    setQuantities(
      original.lines.map((_, index) => (index === lineIndex ? quantity : (quantities[index] ?? 0))),
    );
  }

  function saveReturn() {
    posting.submitDocument({
      id,
      type,
      referenceDocumentId: original.id,
      replacedDocumentId: replaced?.id,
      returnedLines: plan.returnedLines,
      payments: plan.refunds,
      businessDate: details.businessDate ?? undefined,
      note: details.note,
    });
  }

  const lineCount = plan.returnedLines.length;
  return (
    <Screen
      layout="fill"
      title={t(`types.${type}.${replaced ? 'correctTitle' : 'title'}`)}
      subtitle={t('return.from', { number: original.number })}
      onClose={navigation.goBack}
      actions={[
        {
          icon: 'calendar-outline',
          label: t('details.title'),
          onPress: () => setIsDetailsOpen(true),
        },
      ]}
      footer={
        <TotalBar
          total={plan.total}
          caption={t('documents:itemCount', { count: lineCount })}
          button={{
            label: t(`types.${type}.save`),
            isLoading: posting.isPending,
            isDisabled: lineCount === 0,
            onPress: saveReturn,
          }}
        />
      }
    >
      <CardList
        items={original.lines}
        getKey={(_, index) => String(index)}
        header={
          <>
            {replaced && (
              <Notice tone="warning" message={t('notices.replaces', { number: replaced.number })} />
            )}
            <SectionTitle
              title={t('return.whatComesBack')}
              action={{
                label: t('return.everything'),
                onPress: () => setQuantities(plan.returnableQuantities),
              }}
            />
          </>
        }
        renderItem={(line, index) => (
          <ReturnLineRow
            line={line}
            imageFileName={products?.get(line.productId)?.imageFileName ?? null}
            returnableQuantity={plan.returnableQuantities[index] ?? 0}
            quantity={quantities[index] ?? 0}
            onChange={quantity => changeQuantity(index, quantity)}
          />
        )}
        footer={
          lineCount > 0 && (
            <RefundCard
              plan={plan}
              method={method}
              hasParty={original.partyId !== null}
              onMethodChange={setMethod}
            />
          )
        }
      />
      {isDetailsOpen && (
        <DetailsSheet
          details={details}
          isCorrection={replaced !== null}
          minimumDate={original.businessDate}
          onSubmit={submitted => {
            setEditedDetails(submitted);
            setIsDetailsOpen(false);
          }}
          onClose={() => setIsDetailsOpen(false)}
        />
      )}
    </Screen>
  );
}
