import { screen } from '@testing-library/react-native';
import { createId } from '../../domain/ids';
import { getStockQuantity } from '../../services/balances';
import { storeDocuments } from '../../services/documents/storeDocuments';
import { createTeaShop } from '../../../dev/testing/createTeaShop';
import { chooseMenuAction, pickProduct, pressButton } from '../../../dev/testing/editorSteps';
import { buildLine, postTrade } from '../../../dev/testing/factories';

async function openOrder() {
  const app = await createTeaShop();
  const order = await postTrade(app.ledger, [buildLine(app.tea, 2000, 750)], {
    type: 'order',
    partyId: app.customer.id,
  });
  await app.start();
  await app.navigate('Orders');
  await pressButton(app.user, new RegExp(order.number));
  return { ...app, order };
}

test('a new order is pending and moves no stock', async () => {
  const { user, ledger, tea, start, navigate, listSaved } = await createTeaShop();
  await start();
  await navigate('Orders');

  await pressButton(user, 'New Order');
  await pickProduct(user, 'Tea');
  await pressButton(user, 'Save order');

  await screen.findByText('Order saved');
  expect(await listSaved()).toMatchObject([{ orderStatus: 'pending', paid: 0 }]);
  expect(await getStockQuantity(ledger, tea.id)).toBe(0);
});

test("an accepted order is fulfilled by a sale at the order's prices", async () => {
  const { user, order, listSaved } = await openOrder();

  await pressButton(user, 'Accept order');
  await pressButton(user, 'Fulfil as a sale');
  await pressButton(user, 'Save sale');

  await screen.findByText('Sale saved');
  expect(await listSaved()).toMatchObject([
    { type: 'sale', total: 1500, referenceDocumentId: order.id },
    { type: 'order', orderStatus: 'fulfilled' },
  ]);
});

test('a cancelled order leaves the open list', async () => {
  const { user } = await openOrder();

  await chooseMenuAction(user, 'Cancel order');
  await screen.findByText('Keep order');
  await pressButton(user, 'Cancel order');
  await screen.findAllByText('Cancelled');
  await pressButton(user, 'Back');

  expect(await screen.findByText('No open orders')).toBeOnTheScreen();
});

test('voiding one of two sales that fulfil an order ends the conflict', async () => {
  const { user, ledger, tea, start, navigate } = await createTeaShop();
  const lines = [buildLine(tea, 1000, 1000)];
  const order = await postTrade(ledger, lines, { type: 'order' });
  const sale = await postTrade(ledger, lines, { referenceDocumentId: order.id });
  const duplicate = { ...sale, id: createId(), number: 'SO-20250314-B001' };
  await storeDocuments(ledger, { documents: [duplicate], events: [] });
  await start();
  await navigate('DocumentConflicts');

  await screen.findByText(`${order.number} was fulfilled twice`);
  await pressButton(user, /SO-20250314-B001/);
  await chooseMenuAction(user, 'Void');
  await screen.findByText('Cash goes down by $10.00.');
  await pressButton(user, 'Void document');
  await screen.findByText(/^Voided by/);
  await pressButton(user, 'Back');

  expect(await screen.findByText('Nothing to sort out')).toBeOnTheScreen();
});
