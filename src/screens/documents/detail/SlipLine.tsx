import { useTranslation } from 'react-i18next';
import { AppText, Column, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { toBaseQuantity } from '../../../domain/arithmetic';
import type { DocumentType } from '../../../domain/documents';
import { QUANTITY_SCALE } from '../../../domain/units';
import type { DetailLine } from '../../../services/documentQueries/getDocumentDetail';
import type { ColorName } from '../../../theme';
import { useUnitPriceText } from '../../editor/useUnitPriceText';

interface SlipLineProps {
  line: DetailLine;
  type: DocumentType;
  isCompact: boolean;
}

interface LineTextProps {
  label: string;
  caption?: string;
  value: string;
  valueColor?: ColorName;
  valueCaption?: string;
}

function LineText({ label, caption, value, valueColor, valueCaption }: LineTextProps) {
  return (
    <Row align="flex-start" accessible>
      <Column gap="none" isFlexible>
        <AppText color={caption ? 'text' : 'textMuted'}>{label}</AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </Column>
      <Column gap="none" align="flex-end">
        <AppText variant="amount" color={valueColor}>
          {value}
        </AppText>
        {Boolean(valueCaption) && (
          <AppText variant="caption" color="textMuted">
            {valueCaption}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export function SlipLine({ line, type, isCompact }: SlipLineProps) {
  const { t } = useTranslation('documents');
  const { formatMoney, formatSignedMoney, formatQuantity, formatSignedQuantity, formatRate } =
    useFormatters();
  const unitPriceText = useUnitPriceText(line);
  const { name, quantity, adjustment } = line;

  if (adjustment) {
    const { expectedQuantity, difference, valueChange } = adjustment;
    const differenceColor = difference < 0 ? 'danger' : 'info';
    return (
      <LineText
        label={name}
        caption={t('detail.count', {
          expected: formatQuantity(expectedQuantity),
          counted: formatQuantity(quantity),
        })}
        value={difference === 0 ? t('detail.match') : formatSignedQuantity(difference)}
        valueColor={difference === 0 ? 'success' : differenceColor}
        valueCaption={valueChange ? formatSignedMoney(valueChange) : undefined}
      />
    );
  }
  if (type === 'stocktake' || type === 'stockTransfer' || type === 'writeOff') {
    return <LineText label={name} value={formatQuantity(quantity, line.unit)} />;
  }

  const isPack = line.packFactor !== QUANTITY_SCALE;
  const details = [
    unitPriceText,
    isPack && t('detail.baseQuantity', { quantity: formatQuantity(toBaseQuantity(line)) }),
    line.taxRate > 0 && t('detail.taxRate', { rate: formatRate(line.taxRate) }),
  ];
  return (
    <LineText
      label={`${formatQuantity(quantity)} × ${name}`}
      caption={isCompact && !isPack ? undefined : details.filter(Boolean).join(' · ')}
      value={formatMoney(line.lineTotal)}
    />
  );
}
