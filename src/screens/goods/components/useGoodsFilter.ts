import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { listCategories } from '../../../services/products/categories';
import { getGoodsCounts } from '../../../services/products/getGoodsCounts';
import type { ProductFilter } from '../../../services/products/listProducts';

interface FilterChip extends Option<string> {
  filter: ProductFilter;
}

interface GoodsFilter {
  chips: FilterChip[];
  selectedChip: FilterChip;
  selectChip: (value: string) => void;
  isShopEmpty: boolean;
}

/** A chip with nothing behind it disappears, and the selection then falls back to All. */
export function useGoodsFilter(): GoodsFilter {
  const { t } = useTranslation('goods');
  const { formatCount } = useFormatters();
  const [selectedValue, selectChip] = useState('all');
  const { data: counts } = useLedgerQuery(['goodsCounts'], getGoodsCounts);
  const { data: categories = [] } = useLedgerQuery(['categories'], listCategories);
  const { activeCount = 0, alertCount = 0, archivedCount = 0 } = counts ?? {};

  const allChip = {
    value: 'all',
    label: t('list.all', { total: formatCount(activeCount) }),
    filter: {},
  };
  const chips: FilterChip[] = [allChip];
  if (alertCount > 0)
    chips.push({
      value: 'alerts',
      label: t('list.alerts', { total: formatCount(alertCount) }),
      filter: { hasAlert: true },
    });
  for (const { id, name, productCount } of categories) {
    if (productCount > 0) chips.push({ value: id, label: name, filter: { categoryId: id } });
  }
  if (archivedCount > 0)
    chips.push({
      value: 'archived',
      label: t('list.archived', { total: formatCount(archivedCount) }),
      filter: { isArchived: true },
    });

  const selectedChip = chips.find(chip => chip.value === selectedValue) ?? allChip;
  return { chips, selectedChip, selectChip, isShopEmpty: activeCount + archivedCount === 0 };
}
