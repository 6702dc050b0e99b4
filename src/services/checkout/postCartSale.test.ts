import { createCart } from '../../domain/cart';
import { createFreeTextLine } from '../../domain/draftLines';
import { createId } from '../../domain/ids';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { NO_DISCOUNT } from '../../domain/totals';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createMember,
  createParty,
  createProduct,
  postTrade,
} from '../../../dev/testing/factories';
import { getFundBalance } from '../balances';
import { listBestSellers, rankBestSellers } from './listBestSellers';
import { postCartSale, type CartSaleInput } from './postCartSale';

function buildSaleInput(memberId: string | null = null): CartSaleInput {
  const line = createFreeTextLine(
    { name: 'Oil', unit: 'piece', quantity: 1000, unitPrice: 700 },
    { isTaxEnabled: false, defaultTaxRate: 0 },
  );
  return {
    cart: { ...createCart(createId()), lines: [line], memberId },
    finalTender: { method: 'cash', fundAccountId: CASH_ACCOUNT_ID, amount: 700 },
    discount: NO_DISCOUNT,
    isTaxInclusive: true,
  };
}

test('postCartSale posts a cart once however often it is retried', async () => {
  const ledger = await createTestLedger();
  const input = buildSaleInput();
  await Promise.all([postCartSale(ledger, input), postCartSale(ledger, input)]);
  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(700);
});

test("postCartSale names the member's linked customer", async () => {
  const ledger = await createTestLedger();
  const customer = await createParty(ledger);
  const member = await createMember(ledger, { partyId: customer.id });
  const { sale } = await postCartSale(ledger, buildSaleInput(member.id));
  expect(sale.partyId).toBe(customer.id);
});

test('postCartSale ignores a linked customer that is deleted', async () => {
  const ledger = await createTestLedger();
  const customer = await createParty(ledger, { isDeleted: true });
  const member = await createMember(ledger, { partyId: customer.id });
  const { sale } = await postCartSale(ledger, buildSaleInput(member.id));
  expect(sale.partyId).toBeNull();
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
