import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, NumberSheet, Stepper, useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { DocumentLine } from '../../../domain/documents';
import type { Quantity } from '../../../domain/units';
import { ProductImage } from '../../goods/components/ProductImage';
import { useIsNarrow } from '../useIsNarrow';

interface ReturnLineRowProps {
  line: DocumentLine;
  imageFileName: string | null;
  returnableQuantity: Quantity;
  quantity: Quantity;
  onChange: (quantity: Quantity) => void;
}

export function ReturnLineRow({
  line,
  imageFileName,
  returnableQuantity,
  quantity,
  onChange,
}: ReturnLineRowProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatQuantity, formatQuantityInput, formatUnit } = useFormatters();
  const fields = useFieldSchemas();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const leading = !useIsNarrow() && <ProductImage product={{ name: line.name, imageFileName }} />;
  if (returnableQuantity === 0) {
    return (
      <ListRow
        leading={leading}
        title={line.name}
        titleColor="textMuted"
        subtitle={t('return.allReturned')}
      />
    );
  }

  const limit = t('return.upTo', { quantity: formatQuantity(returnableQuantity, line.unit) });
  return (
    <>
      <ListRow
        leading={leading}
        title={line.name}
        subtitle={limit}
        trailing={
          <Stepper
            name={line.name}
            value={Math.min(quantity, returnableQuantity)}
            maximum={returnableQuantity}
            onChange={onChange}
            onValuePress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <NumberSheet
          title={line.name}
          subtitle={limit}
          label={t('common:fields.quantity')}
          suffix={formatUnit(line.unit)}
          initialText={formatQuantityInput(quantity)}
          schema={fields.countedQuantity.refine(
            value => value <= returnableQuantity,
            'editor.returnTooLarge',
          )}
          onSubmit={value => {
            setIsSheetOpen(false);
            onChange(value);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
