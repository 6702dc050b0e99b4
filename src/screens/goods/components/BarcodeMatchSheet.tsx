import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Sheet } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { BarcodeMatch } from '../../../services/products/findProductsByBarcode';
import { ProductImage } from './ProductImage';

interface BarcodeMatchSheetProps {
  matches: readonly BarcodeMatch[];
  onSelect: (match: BarcodeMatch) => void;
  onClose: () => void;
}

/** Chooses between products that share a barcode. Mount only while open. */
export function BarcodeMatchSheet({ matches, onSelect, onClose }: BarcodeMatchSheetProps) {
  const { t } = useTranslation('goods');
  const { formatQuantity } = useFormatters();
  return (
    <Sheet title={t('matches.title')} subtitle={t('matches.subtitle')} onClose={onClose}>
      <RowGroup>
        {matches.map(match => (
          <ListRow
            key={match.pack?.id ?? match.product.id}
            leading={<ProductImage product={match.product} />}
            title={match.product.name}
            subtitle={match.pack?.name ?? match.product.categoryName}
            value={formatQuantity(match.product.quantity, match.product.unit)}
            onPress={() => {
              onClose();
              onSelect(match);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
