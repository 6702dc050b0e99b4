import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FormNumberField,
  FormTextField,
  FormUnitField,
  Row,
  Sheet,
  useFieldSchemas,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import {
  createProductLine,
  getListPrice,
  isSameUnit,
  setLinePrice,
} from '../../../domain/draftLines';
import type { DraftLine, PricingContext } from '../../../domain/draftLines';
import type { Pack } from '../../../domain/masterRecords';
import type { Money } from '../../../domain/units';
import { useLedger } from '../../../hooks/useLedger';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useShowError } from '../../../hooks/useShowError';
import { getProductsNamed } from '../../../services/documentQueries/lineQueries';
import { getProducts } from '../../../services/products/getProducts';
import { LineTotalRow } from './LineTotalRow';
import { PackChips } from './PackChips';
import { PriceHints } from './PriceHints';

interface LineSheetProps {
  line: DraftLine;
  context: PricingContext;
  /** Adds the price that this party last paid or charged. */
  partyId?: string | null;
  storeId?: string;
  /** The caller closes the sheet. */
  onSubmit: (line: DraftLine) => void;
  /** Omitted for a line that has not been added yet. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Edits quantity, price and pack, and a free-text line's name and unit. Mount only while open. */
export function LineSheet(props: LineSheetProps) {
  const { context, partyId = null, storeId, onSubmit, onRemove, onClose } = props;
  const { t } = useTranslation(['editor', 'common']);
  const { formatMoneyInput, formatQuantityInput, formatQuantity, formatUnit } = useFormatters();
  const fields = useFieldSchemas();
  const ledger = useLedger();
  const showError = useShowError();
  const [line, setLine] = useState(props.line);
  const { productId } = line;
  const isFreeText = productId === null;

  const { data: [product] = [] } = useLedgerQuery(['lineProduct', productId, storeId], current =>
    getProducts(current, isFreeText ? [] : [productId], storeId),
  );
  const pack = product?.packs.find(({ id }) => id === line.packId) ?? null;
  const listPrice = product ? getListPrice(product, pack, context) : null;

  const getPriceText = ({ priceSource, unitPrice }: DraftLine) =>
    formatMoneyInput(priceSource === 'missing' ? null : unitPrice);
  const { control, handleSubmit, setValue, setError, setFocus, watch } = useForm({
    resolver: zodResolver(
      z.object({
        name: isFreeText ? fields.name : z.string(),
        unit: isFreeText ? fields.unit : z.string(),
        quantity: fields.quantity,
        price: fields.money,
      }),
    ),
    defaultValues: {
      name: line.name,
      unit: line.unit,
      quantity: formatQuantityInput(line.quantity),
      price: getPriceText(line),
    },
  });
  const submitValues = handleSubmit(async ({ price, ...values }) => {
    // A free-text line reuses the product of its name, so its quantity must be in that unit.
    const [namedProduct] = isFreeText ? await getProductsNamed(ledger, values.name) : [];
    if (namedProduct && !isSameUnit(values.unit, namedProduct.unit)) {
      setValue('unit', namedProduct.unit);
      setError('unit', { message: 'editor.unitChanged' });
    } else {
      onSubmit({ ...setLinePrice(line, price, listPrice), ...values });
    }
  });
  const submitForm = () => void submitValues().catch(showError);

  function selectPack(selected: Pack | null) {
    if (!product) return;
    const packLine = createProductLine(product, selected, context);
    setLine({ ...packLine, id: line.id, taxRate: line.taxRate });
    setValue('unit', packLine.unit);
    setValue('price', getPriceText(packLine));
  }

  function getSubtitle(): string | undefined {
    if (product)
      return t('line.inStock', { quantity: formatQuantity(product.quantity, product.unit) });
    if (line.barcode) return t('line.unknownBarcode', { barcode: line.barcode });
    return isFreeText ? t('search.addHint') : undefined;
  }

  const isPriceFirst = line.priceSource === 'missing' && line.name !== '';
  return (
    <Sheet
      title={isFreeText ? t('line.newItem') : line.name}
      subtitle={getSubtitle()}
      onClose={onClose}
      footer={
        <Row gap="sm">
          {onRemove && (
            <Button label={t('common:remove')} variant="dangerSecondary" onPress={onRemove} />
          )}
          <Button
            label={onRemove ? t('common:done') : t('line.add')}
            isFlexible
            onPress={submitForm}
          />
        </Row>
      }
    >
      {isFreeText && (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('common:fields.name')}
            autoFocus={line.name === ''}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('quantity')}
          />
          <FormUnitField control={control} name="unit" label={t('common:fields.unit')} />
        </>
      )}
      {product && <PackChips product={product} line={line} onSelect={selectPack} />}
      <Row align="flex-start">
        <FormNumberField
          control={control}
          name="quantity"
          label={t('common:fields.quantity')}
          suffix={formatUnit(watch('unit'))}
          autoFocus={line.priceSource !== 'missing'}
          onSubmitEditing={submitForm}
          isFlexible
        />
        <FormNumberField
          control={control}
          name="price"
          label={t('common:fields.price')}
          autoFocus={isPriceFirst}
          onSubmitEditing={submitForm}
          isFlexible
        />
      </Row>
      <PriceHints
        line={line}
        side={context.side}
        partyId={partyId}
        listPrice={fields.money.safeParse(watch('price')).data === listPrice ? null : listPrice}
        onSelect={(price: Money) =>
          setValue('price', formatMoneyInput(price), { shouldValidate: true })
        }
      />
      <LineTotalRow
        quantityText={watch('quantity')}
        priceText={watch('price')}
        taxRate={line.taxRate}
      />
    </Sheet>
  );
}
