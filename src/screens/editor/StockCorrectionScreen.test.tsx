import { screen } from '@testing-library/react-native';
import { createId } from '../../domain/ids';
import { getStockQuantity } from '../../services/balances';
import { reserveLedgerTime } from '../../services/documents/ledgerClock';
import { postDocument } from '../../services/documents/postDocument';
import { createTeaShop } from '../../../dev/testing/createTeaShop';
import { chooseMenuAction, editLine, pressButton } from '../../../dev/testing/editorSteps';
import { buildLine, createProduct, createStore } from '../../../dev/testing/factories';
import { postCount, postTrade } from '../../../dev/testing/factories';

test('a corrected count still applies at the time of counting', async () => {
  const { user, ledger, tea, openDocument } = await createTeaShop();
  const countedLedgerTime = await reserveLedgerTime(ledger);
  await postTrade(ledger, [buildLine(tea, 3000, 1000)]);
  await openDocument((await postCount(ledger, tea, 100_000, countedLedgerTime)).id);

  await chooseMenuAction(user, /^Correct/);
  await editLine(user, 'Tea', 'Quantity', '10');
  await pressButton(user, 'Save correction');

  await screen.findByText('Stocktake posted');
  expect(await getStockQuantity(ledger, tea.id)).toBe(7000);
});

test('a corrected transfer moves the new quantity to the same store', async () => {
  const { user, ledger, tea, openDocument } = await createTeaShop();
  const { id: destinationId } = await createStore(ledger);
  const id = createId();
  const lines = [{ productId: tea.id, quantity: 5000 }];
  await postDocument(ledger, { id, type: 'stockTransfer', destinationId, lines });
  await openDocument(id);

  await chooseMenuAction(user, /^Correct/);
  await pressButton(user, 'Fewer Tea');
  await pressButton(user, 'Save correction');

  await screen.findByText('Transfer saved');
  expect(await getStockQuantity(ledger, tea.id, destinationId)).toBe(4000);
});

test('a line removed from a write-off goes back into stock', async () => {
  const { user, ledger, tea, openDocument } = await createTeaShop();
  const milk = await createProduct(ledger, { name: 'Milk' });
  const id = createId();
  const lines = [tea, milk].map(product => ({ productId: product.id, quantity: 1000 }));
  await postDocument(ledger, { id, type: 'writeOff', category: 'Damaged', lines });
  await openDocument(id);

  await chooseMenuAction(user, /^Correct/);
  await pressButton(user, 'Fewer Milk');
  await pressButton(user, 'Save correction');

  await screen.findByText('Write-off saved');
  expect(await getStockQuantity(ledger, milk.id)).toBe(0);
});
