import { createId } from '../../domain/ids';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { expectAtomicWrite } from '../../../dev/testing/expectAtomicWrite';
import { buildLine, createParty, createProduct, payCash } from '../../../dev/testing/factories';
import { postReturn, postTrade } from '../../../dev/testing/factories';
import { getFundBalance, getStockQuantity } from '../balances';
import { isDocumentVoid } from './getDocuments';
import { getOrderStatus, acceptOrder } from './orderEvents';
import { storeDocuments } from './storeDocuments';
import { voidDocument } from './voidDocument';

let ledger;
let product;
let sale;

beforeEach(async () => {
  ledger = await createTestLedger();
  product = await createProduct(ledger);
  sale = await postTrade(ledger, [buildLine(product, 3000, 1000)]);
});

test('voidDocument reverses the fund account balance', async () => {
  await voidDocument(ledger, { documentId: sale.id });

  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(0);
});

test("a second device's void of the same document counts once", async () => {
  await voidDocument(ledger, { documentId: sale.id });
  const event = await ledger.database.selectFrom('documentEvents').selectAll().executeTakeFirst();

  await storeDocuments(ledger, { documents: [], events: [{ ...event, id: createId() }] });

  expect(await getStockQuantity(ledger, product.id)).toBe(0);
});

test('the returns of a void document are void', async () => {
  const saleReturn = await postReturn(ledger, sale, 1000);

  await voidDocument(ledger, { documentId: sale.id });

  expect(await isDocumentVoid(ledger, saleReturn.id)).toBe(true);
});

test('voiding the sale of an order reopens the order', async () => {
  const lines = [buildLine(product, 1000, 1000)];
  const order = await postTrade(ledger, lines, { type: 'order' });
  await acceptOrder(ledger, order.id);
  const orderSale = await postTrade(ledger, lines, { referenceDocumentId: order.id });

  await voidDocument(ledger, { documentId: orderSale.id });

  expect(await getOrderStatus(ledger, order.id)).toBe('accepted');
});

test('staff without the void permission cannot void', async () => {
  const staffLedger = { ...ledger, actor: { ...ledger.actor, role: 'staff' } };

  await expect(voidDocument(staffLedger, { documentId: sale.id })).rejects.toMatchObject({
    code: 'ledger.permissionDenied',
  });
});

test('a failure at any statement of a void writes nothing', async () => {
  await expectAtomicWrite(async shop => {
    const lines = [buildLine(await createProduct(shop), 3000, 1000)];
    const partyId = (await createParty(shop)).id;
    const { id } = await postTrade(shop, lines, { partyId, payments: payCash(500) });
    return () => voidDocument(shop, { documentId: id });
  });
});
