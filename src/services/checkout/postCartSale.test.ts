import { createCart } from '../../domain/cart';
import { createFreeTextLine } from '../../domain/draftLines';
import { createId } from '../../domain/ids';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { NO_DISCOUNT } from '../../domain/totals';
import { createTestLedger } from '../../testing/createTestLedger';
import { buildLine, createProduct, postTrade } from '../../testing/factories';
import { getFundBalance } from '../balances';
import { listBestSellers, rankBestSellers } from './listBestSellers';
import { postCartSale, type CartSaleInput } from './postCartSale';

test('postCartSale posts a cart once however often it is retried', async () => {
  const ledger = await createTestLedger();
  const line = createFreeTextLine(
    { name: 'Oil', unit: 'piece', quantity: 1000, unitPrice: 700 },
    { isTaxEnabled: false, defaultTaxRate: 0 },
  );
  const input: CartSaleInput = {
    cart: { ...createCart(createId()), lines: [line] },
    finalTender: { method: 'cash', fundAccountId: CASH_ACCOUNT_ID, amount: 700 },
    discount: NO_DISCOUNT,
    isTaxInclusive: true,
  };
  await Promise.all([postCartSale(ledger, input), postCartSale(ledger, input)]);
  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(700);
});

test('listBestSellers ranks by units sold, then lists the unsold by name', async () => {
  const ledger = await createTestLedger();
  await createProduct(ledger, { name: 'Apples' });
  const bread = await createProduct(ledger, { name: 'Bread' });
  const cheese = await createProduct(ledger, { name: 'Cheese' });
  await postTrade(ledger, [buildLine(bread, 1000, 100), buildLine(cheese, 5000, 100)]);
  const products = await listBestSellers(ledger, await rankBestSellers(ledger));
  expect(products.map(product => product.name)).toEqual(['Cheese', 'Bread', 'Apples']);
});
