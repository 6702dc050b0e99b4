import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Notice, Screen, SectionTitle } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { DocumentLine } from '../../../domain/documents';
import { createId } from '../../../domain/ids';
import { getRefundMethod, getReturnedQuantities, planReturn } from '../../../domain/returnDraft';
import type { Quantity } from '../../../domain/units';
import { useLedger } from '../../../hooks/useLedger';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { PreparedReturn } from '../../../services/documentQueries/prepareReturn';
import { StoreField } from '../../stock/components/StoreField';
import { useLineImages } from '../useLineImages';
import { usePostDocument } from '../usePostDocument';
import { DetailsSheet, type DocumentDetails } from './DetailsSheet';
import { QuantityRow } from './QuantityRow';
import { RefundCard } from './RefundCard';
import { TotalBar } from './TotalBar';

/** A return that starts from its original, whose prices and discount it takes. */
export function ReturnEditor({ basis, replaced, defaultStoreId }: PreparedReturn) {
  const { t } = useTranslation(['editor', 'documents']);
  const navigation = useRootNavigation();
  const { actor } = useLedger();
  const { formatQuantity } = useFormatters();
  const { original } = basis;
  const type = original.type === 'sale' ? 'saleReturn' : 'purchaseReturn';

  const [id] = useState(createId);
  const [initialQuantities] = useState(() => getReturnedQuantities(replaced));
  const [quantities, setQuantities] = useState(initialQuantities);
  const [method, setMethod] = useState(() => getRefundMethod(replaced));
  const [storeId, setStoreId] = useState(defaultStoreId);
  const [editedDetails, setEditedDetails] = useState<DocumentDetails | null>(null);
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const details = editedDetails ?? replaced ?? { businessDate: null, note: '' };

  const plan = useMemo(() => planReturn(basis, quantities, method), [basis, quantities, method]);
  const allowLeave = useUnsavedChangesGuard(
    quantities !== initialQuantities || editedDetails !== null,
  );
  const posting = usePostDocument(allowLeave);
  const getImageFileName = useLineImages(original);
  const hasStoreChoice =
    actor.role === 'owner' &&
    [original.storeId, defaultStoreId].some(other => other !== actor.storeId);

  function changeQuantity(lineIndex: number, quantity: Quantity) {
    setQuantities(
      original.lines.map((_, index) => (index === lineIndex ? quantity : (quantities[index] ?? 0))),
    );
  }

  function saveReturn() {
    posting.submitDocument({
      id,
      type,
      storeId,
      referenceDocumentId: original.id,
      replacedDocumentId: replaced?.id,
      returnedLines: plan.returnedLines,
      payments: plan.refunds,
      businessDate: details.businessDate ?? undefined,
      note: details.note,
    });
  }

  function renderLine(line: DocumentLine, index: number) {
    const returnable = plan.returnableQuantities[index] ?? 0;
    const limit = t('return.upTo', { quantity: formatQuantity(returnable, line.unit) });
    return (
      <QuantityRow
        line={line}
        imageFileName={getImageFileName(line)}
        subtitle={returnable > 0 ? limit : t('return.allReturned')}
        quantity={returnable > 0 ? (quantities[index] ?? 0) : null}
        returnableQuantity={returnable}
        onChange={quantity => changeQuantity(index, quantity)}
      />
    );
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
            {hasStoreChoice && (
              <StoreField
                label={t('documents:facts.store')}
                value={storeId}
                onChange={setStoreId}
              />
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
        renderItem={renderLine}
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
