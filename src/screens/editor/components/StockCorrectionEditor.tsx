import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, Notice, Screen } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { LedgerDocument, StockDocumentType } from '../../../domain/documents';
import { createId } from '../../../domain/ids';
import type { Quantity } from '../../../domain/units';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useLineImages } from '../useLineImages';
import { usePostDocument } from '../usePostDocument';
import { QuantityRow } from './QuantityRow';

interface StockCorrectionEditorProps {
  type: StockDocumentType;
  replaced: LedgerDocument;
}

/** Changes or removes the lines of a stock document. Each count keeps the time that it was made. */
export function StockCorrectionEditor({ type, replaced }: StockCorrectionEditorProps) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useRootNavigation();
  const { formatQuantity } = useFormatters();
  const getImageFileName = useLineImages(replaced);
  const [id] = useState(createId);
  // By line index; null is a removed line.
  const [quantities, setQuantities] = useState<(Quantity | null)[]>(() =>
    replaced.lines.map(line => line.quantity),
  );
  const isChanged = replaced.lines.some((line, index) => line.quantity !== quantities[index]);
  const posting = usePostDocument(useUnsavedChangesGuard(isChanged));

  function changeQuantity(lineIndex: number, quantity: Quantity | null) {
    // Only a count can be zero.
    const changed = quantity === 0 && type !== 'stocktake' ? null : quantity;
    setQuantities(quantities.map((current, index) => (index === lineIndex ? changed : current)));
  }

  const keptLines = replaced.lines.flatMap(({ productId, countedLedgerTime }, index) => {
    const quantity = quantities[index] ?? null;
    if (quantity === null) return [];
    return { productId, quantity, countedLedgerTime: countedLedgerTime ?? undefined };
  });

  function saveCorrection() {
    posting.submitDocument({
      id,
      type,
      replacedDocumentId: replaced.id,
      lines: keptLines,
      destinationId: replaced.destinationId ?? undefined,
      category: replaced.category ?? undefined,
      note: replaced.note,
    });
  }

  return (
    <Screen
      layout="fill"
      title={t(`types.${type}.correctTitle`)}
      onClose={navigation.goBack}
      footer={
        <Button
          label={t('stockCorrection.save')}
          isLoading={posting.isPending}
          isDisabled={!isChanged || keptLines.length === 0}
          onPress={saveCorrection}
        />
      }
    >
      <CardList
        items={replaced.lines}
        getKey={(_, index) => String(index)}
        header={
          <Notice tone="warning" message={t('notices.replaces', { number: replaced.number })} />
        }
        renderItem={(line, index) => (
          <QuantityRow
            line={line}
            imageFileName={getImageFileName(line)}
            subtitle={
              quantities[index] === null
                ? t('stockCorrection.removed')
                : t('stockCorrection.was', { quantity: formatQuantity(line.quantity, line.unit) })
            }
            quantity={quantities[index] ?? null}
            onChange={quantity => changeQuantity(index, quantity)}
            onRemove={() => changeQuantity(index, null)}
            onRestore={() => changeQuantity(index, line.quantity)}
          />
        )}
        footer={keptLines.length === 0 && <Notice message={t('stockCorrection.nothingLeft')} />}
      />
    </Screen>
  );
}
