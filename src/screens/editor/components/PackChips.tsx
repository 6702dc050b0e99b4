import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { DraftLine, PriceableProduct } from '../../../domain/draftLines';
import type { Pack } from '../../../domain/masterRecords';
import { QUANTITY_SCALE } from '../../../domain/units';
import { useShopSettings } from '../../../hooks/useShopSettings';

interface PackChipsProps {
  product: PriceableProduct;
  line: DraftLine;
  /** Null is the product's own unit. */
  onSelect: (pack: Pack | null) => void;
}

export function PackChips({ product, line, onSelect }: PackChipsProps) {
  const { t } = useTranslation('editor');
  const { formatUnit, formatQuantity } = useFormatters();
  const { isPacksEnabled } = useShopSettings();
  const isBaseUnit = line.packId === null && line.packFactor === QUANTITY_SCALE;
  if (isBaseUnit && (!isPacksEnabled || product.packs.length === 0)) return null;
  return (
    <ChipRow isWrapped>
      <Chip
        label={formatUnit(product.unit)}
        isSelected={isBaseUnit}
        onPress={() => onSelect(null)}
      />
      {product.packs.map(pack => (
        <Chip
          key={pack.id}
          label={t('line.pack', {
            name: formatUnit(pack.name),
            quantity: formatQuantity(pack.factor),
          })}
          isSelected={pack.id === line.packId}
          onPress={() => onSelect(pack)}
        />
      ))}
    </ChipRow>
  );
}
