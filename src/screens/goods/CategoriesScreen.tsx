import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, ConfirmSheet, IconTile, ListRow, Screen } from '../../components';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import {
  deleteCategory,
  listCategories,
  type CategorySummary,
} from '../../services/products/categories';
import { CategoryNameSheet } from './components/CategoryNameSheet';

type OpenSheet = { kind: 'add' } | { kind: 'edit' | 'delete'; category: CategorySummary };

export function CategoriesScreen({ navigation }: RootScreenProps<'Categories'>) {
  const { t } = useTranslation(['goods', 'common']);
  const query = useLedgerQuery(['categories'], listCategories);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const deletion = useLedgerMutation(deleteCategory, { onSuccess: closeSheet });

  return (
    <Screen
      layout="fill"
      title={t('categories.title')}
      onBack={navigation.goBack}
      footer={
        <Button label={t('categories.add')} icon="add" onPress={() => setSheet({ kind: 'add' })} />
      }
    >
      <CardList
        items={query.data}
        query={query}
        getKey={category => category.id}
        renderItem={category => (
          <ListRow
            hasChevron
            leading={<IconTile icon="folder-outline" />}
            title={category.name}
            subtitle={t('categories.productCount', { count: category.productCount })}
            onPress={() => setSheet({ kind: 'edit', category })}
          />
        )}
        empty={{
          icon: 'folder-outline',
          title: t('categories.emptyTitle'),
          message: t('categories.emptyMessage'),
        }}
      />
      {sheet?.kind === 'add' && <CategoryNameSheet onClose={closeSheet} />}
      {sheet?.kind === 'edit' && (
        <CategoryNameSheet category={sheet.category} onClose={closeSheet}>
          <Button
            label={t('categories.delete')}
            variant="dangerSecondary"
            onPress={() => setSheet({ ...sheet, kind: 'delete' })}
          />
        </CategoryNameSheet>
      )}
      {sheet?.kind === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('removal.deleteTitle', { name: sheet.category.name })}
          message={t('categories.deleteEffect', { count: sheet.category.productCount })}
          confirmLabel={t('common:delete')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(sheet.category.id)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
