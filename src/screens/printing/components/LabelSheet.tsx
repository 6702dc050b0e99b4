import { useState } from 'react';
import {
  Button,
  ListRow,
  Notice,
  QueryState,
  RowGroup,
  Sheet,
  Skeleton,
  TextField,
} from '../../../components';
import { sumBy } from '../../../domain/arithmetic';
import { useAppSelector } from '../../../features/store';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { MAX_LABEL_COUNT } from '../../../printing/buildLabel';
import type { Label } from '../../../printing/encodeTspl';
import { listLabelItems } from '../../../services/printing/listLabelItems';
import { usePrint } from '../hooks/usePrint';
import { usePrintLoaders } from '../hooks/usePrintLoaders';
import { useWording } from '../hooks/useWording';
import { LabelPreview } from './LabelPreview';
import { PreviewFrame } from './PreviewFrame';

interface LabelSheetProps {
  /** One product, or every product of a document such as a delivery. */
  source: { productId: string } | { documentId: string };
  onClose: () => void;
}

function setCopyCount(labels: Label[], copyCount: number): Label[] {
  return labels.map(label => ({ ...label, copyCount }));
}

function countCopies(labels: Label[]): number {
  return sumBy(labels, label => label.copyCount);
}

/** Mount it while it is open. */
export function LabelSheet({ source, onClose }: LabelSheetProps) {
  const { t } = useWording();
  const { print } = usePrint();
  const { loadLabels } = usePrintLoaders();
  const labelSize = useAppSelector(state => state.printers.labelSize);
  const [copiesText, setCopiesText] = useState('1');
  const [isPerUnit, setIsPerUnit] = useState(false);
  const query = useLedgerQuery(['labels', source], async ledger =>
    loadLabels(
      'productId' in source
        ? [{ ...source, copyCount: 1 }]
        : await listLabelItems(ledger, source.documentId),
    ),
  );

  const perUnitLabels = query.data ?? [];
  const copyCount = /^\d+$/.test(copiesText.trim()) ? Number(copiesText) : 0;
  const labels = isPerUnit ? perUnitLabels : setCopyCount(perUnitLabels, copyCount);
  const count = countCopies(labels);
  const isCountValid = count > 0 && count <= MAX_LABEL_COUNT;
  const countError =
    query.data && !isCountValid ? t('labels.countRange', { limit: MAX_LABEL_COUNT }) : undefined;
  const missingBarcodeCount = labels.filter(label => label.barcode === null).length;

  function handlePrint() {
    print({ labels });
    onClose();
  }

  const footer = (
    <Button
      icon="print-outline"
      label={isCountValid ? t('labels.print', { count }) : t('labels.title')}
      isDisabled={!isCountValid}
      onPress={handlePrint}
    />
  );
  return (
    <Sheet title={t('labels.title')} onClose={onClose} footer={footer}>
      <QueryState query={query} skeleton={<Skeleton height={192} radius="card" />}>
        {([firstLabel]) =>
          firstLabel && (
            <PreviewFrame>
              <LabelPreview label={firstLabel} size={labelSize} />
            </PreviewFrame>
          )
        }
      </QueryState>
      {'productId' in source ? (
        <TextField
          label={t('labels.copies')}
          value={copiesText}
          onChangeText={setCopiesText}
          error={countError}
          keyboardType="number-pad"
          selectTextOnFocus
        />
      ) : (
        <>
          <RowGroup>
            <ListRow
              title={t('labels.perProduct')}
              subtitle={t('labels.count', { count: perUnitLabels.length })}
              isSelected={!isPerUnit}
              onPress={() => setIsPerUnit(false)}
            />
            <ListRow
              title={t('labels.perUnit')}
              subtitle={t('labels.count', { count: countCopies(perUnitLabels) })}
              isSelected={isPerUnit}
              onPress={() => setIsPerUnit(true)}
            />
          </RowGroup>
          {countError !== undefined && <Notice tone="danger" message={countError} />}
        </>
      )}
      {missingBarcodeCount > 0 && (
        <Notice
          tone="warning"
          message={t('labels.missingBarcodes', { count: missingBarcodeCount })}
        />
      )}
    </Sheet>
  );
}
