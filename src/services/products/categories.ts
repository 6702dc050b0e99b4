import { DomainError } from '../../domain/errors';
import type { Category } from '../../domain/masterRecords';
import { normalizeText } from '../../domain/text';
import { runInTransaction, type Ledger } from '../ledger';
import { saveRecords, updateRecord } from '../records/saveRecords';

export interface CategorySummary extends Pick<Category, 'id' | 'name'> {
  /** Active products only. */
  productCount: number;
}

export async function listCategories({ database }: Ledger): Promise<CategorySummary[]> {
  const categories = await database
    .selectFrom('categories')
    .select(({ selectFrom, fn }) => [
      'id',
      'name',
      selectFrom('products')
        .select(fn.countAll<number>().as('productCount'))
        .whereRef('products.categoryId', '=', 'categories.id')
        .where('products.isDeleted', '=', false)
        .where('products.isArchived', '=', false)
        .$asScalar()
        .$notNull()
        .as('productCount'),
    ])
    .where('isDeleted', '=', false)
    .execute();
  return categories.sort((first, second) => first.name.localeCompare(second.name));
}

/** Creates or renames a category. */
export function saveCategory(
  ledger: Ledger,
  { id, name }: Pick<Category, 'id' | 'name'>,
): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    const categories = await listCategories(transaction);
    const isDuplicate = categories.some(
      category => category.id !== id && normalizeText(category.name) === normalizeText(name),
    );
    if (isDuplicate) throw new DomainError('goods.duplicateCategory');
    await saveRecords(transaction, 'categories', [{ id, name, isDeleted: false }]);
  });
}

/** Its products keep the id, which every query reads as no category. */
export function deleteCategory(ledger: Ledger, categoryId: string): Promise<void> {
  return updateRecord(ledger, 'categories', categoryId, { isDeleted: true });
}
