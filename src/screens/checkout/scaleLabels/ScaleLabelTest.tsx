import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarcodeField, Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { getLabelQuantity, parseScaleLabel, type ScaleLabel } from '../../../domain/scaleLabel';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { findScaleProducts } from '../../../services/checkout/findScaleProducts';

const SHORTEST_LABEL_LENGTH = 12;

function LabelReading({ label }: { label: ScaleLabel }) {
  const { t } = useTranslation('checkout');
  const { formatMoney, formatQuantity } = useFormatters();
  const { data: products } = useLedgerQuery(['scaleProducts', label.itemCode], ledger =>
    findScaleProducts(ledger, label.itemCode),
  );
  if (!products) return null;
  const value =
    label.kind === 'price'
      ? formatMoney(label.amount)
      : formatQuantity(getLabelQuantity(label.grams, 'kg'), 'kg');
  return (
    <Notice
      tone={products.length > 0 ? 'success' : 'warning'}
      title={t('scale.reading', { code: label.itemCode, value })}
      message={products.map(product => product.name).join(', ') || t('scale.noProduct')}
    />
  );
}

/** Shows how `layout` reads a real label. */
export function ScaleLabelTest({ layout }: { layout: string }) {
  const { t } = useTranslation('checkout');
  const [barcode, setBarcode] = useState('');
  const label = parseScaleLabel(barcode.trim(), layout);
  return (
    <>
      <BarcodeField
        label={t('scale.test')}
        hint={label ? undefined : t('scale.testHint')}
        error={!label && barcode.length >= SHORTEST_LABEL_LENGTH ? t('scale.notLabel') : undefined}
        keyboardType="number-pad"
        value={barcode}
        onChangeText={setBarcode}
      />
      {label && <LabelReading label={label} />}
    </>
  );
}
