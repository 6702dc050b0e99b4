import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components';
import { listDistinct } from '../../../domain/collections';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { listRecentCategories } from '../../../services/funds/listRecentCategories';

const MAX_SUGGESTION_COUNT = 8;
const STARTER_CATEGORIES = {
  expense: ['rent', 'wages', 'utilities', 'transport', 'supplies', 'repairs'],
  income: ['services', 'interest', 'commission'],
} as const;

interface CategorySuggestionsProps {
  type: 'expense' | 'income';
  value: string;
  onChange: (category: string) => void;
}

/** The shop's own recent categories come first. */
export function CategorySuggestions({ type, value, onChange }: CategorySuggestionsProps) {
  const { t } = useTranslation('funds');
  const { data: recentCategories = [] } = useLedgerQuery(['recentCategories', type], ledger =>
    listRecentCategories(ledger, type),
  );
  const starterCategories = STARTER_CATEGORIES[type].map(name => t(`categories.${name}`));
  const categories = listDistinct([...recentCategories, ...starterCategories]);
  const options = categories.slice(0, MAX_SUGGESTION_COUNT).map(label => ({ value: label, label }));
  return <ChipGroup isWrapped options={options} value={value} onChange={onChange} />;
}
