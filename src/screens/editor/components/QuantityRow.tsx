import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, NumberSheet, Stepper, useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { DocumentLine } from '../../../domain/documents';
import { MAX_QUANTITY } from '../../../domain/limits';
import type { Quantity } from '../../../domain/units';
import { ProductImage } from '../../goods/components/ProductImage';
import { useIsNarrow } from '../useIsNarrow';

interface QuantityRowProps {
  line: DocumentLine;
  imageFileName: string | null;
  subtitle: string;
  /** Null shows the row muted, without a stepper. */
  quantity: Quantity | null;
  /** What is left to return, on a return. */
  returnableQuantity?: Quantity;
  onChange: (quantity: Quantity) => void;
  onRemove?: () => void;
  onRestore?: () => void;
}

/** A line of a posted document, with a new quantity to choose for it. */
export function QuantityRow(props: QuantityRowProps) {
  const { line, imageFileName, subtitle, quantity, onChange, onRemove, onRestore } = props;
  const { returnableQuantity: maximum = MAX_QUANTITY } = props;
  const { t } = useTranslation();
  const { formatQuantityInput, formatUnit } = useFormatters();
  const fields = useFieldSchemas();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const leading = !useIsNarrow() && <ProductImage product={{ name: line.name, imageFileName }} />;
  const rowProps = { leading, title: line.name, subtitle };

  if (quantity === null) {
    const undoButton = onRestore && (
      <Button label={t('undo')} variant="secondary" size="small" onPress={onRestore} />
    );
    return <ListRow {...rowProps} titleColor="textMuted" trailing={undoButton} />;
  }
  return (
    <>
      <ListRow
        {...rowProps}
        trailing={
          <Stepper
            name={line.name}
            value={Math.min(quantity, maximum)}
            maximum={maximum}
            onChange={onChange}
            onValuePress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <NumberSheet
          title={line.name}
          subtitle={subtitle}
          label={t('fields.quantity')}
          suffix={formatUnit(line.unit)}
          initialText={formatQuantityInput(quantity)}
          schema={fields.countedQuantity.refine(value => value <= maximum, 'editor.returnTooLarge')}
          onSubmit={value => {
            setIsSheetOpen(false);
            onChange(value);
          }}
          onClose={() => setIsSheetOpen(false)}
        >
          {onRemove && (
            <Button
              label={t('remove')}
              variant="dangerSecondary"
              size="small"
              onPress={() => {
                setIsSheetOpen(false);
                onRemove();
              }}
            />
          )}
        </NumberSheet>
      )}
    </>
  );
}
