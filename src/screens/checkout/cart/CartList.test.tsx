import * as screenModule from '../../../components/Screen';
import { createFreeTextLine } from '../../../domain/draftLines';
import { linesChanged } from '../../../features/cartSlice';
import { startPersistence } from '../../../features/persistence';
import { createShopStore } from '../../../features/store';
import {
  BREAD_BARCODE,
  findButton,
  OIL_BARCODE,
  scanWithHardware,
} from '../../../../dev/testing/checkoutSteps';
import { createProduct } from '../../../../dev/testing/factories';
import { createSignedInApp } from '../../../../dev/testing/renderApp';
import * as lineRowModule from '../../editor/components/LineRow';
import * as memberCardModule from './CartMemberCard';

/** Opens Checkout on a stored cart whose lines cost 1.00 each. */
async function renderStoredCart(lineCount: number) {
  const app = await createSignedInApp();
  await createProduct(app.ledger, { name: 'Oil', barcode: OIL_BARCODE, retailPrice: 700 });
  await createProduct(app.ledger, { name: 'Bread', barcode: BREAD_BARCODE, retailPrice: 100 });
  const store = await createShopStore(app.session.shop.id, {
    storage: app.services.keyValueStorage,
    shouldDiscardUnreadableState: false,
    onWriteError: app.services.crashReporter.recordError,
  });
  const stopPersistence = await startPersistence(store);
  const lines = Array.from({ length: lineCount }, (_value, index) =>
    createFreeTextLine(
      { name: `Item ${index}`, unit: 'piece', quantity: 1000, unitPrice: 100 },
      { isTaxEnabled: false, defaultTaxRate: 0 },
    ),
  );
  store.dispatch(linesChanged(lines));
  await stopPersistence();
  await app.start();
  await app.navigate('Checkout');
}

test('adding a line to a 200-line cart renders only that row and the totals', async () => {
  const renderRow = jest.spyOn(lineRowModule, 'LineRow');
  const renderMemberCard = jest.spyOn(memberCardModule, 'CartMemberCard');
  const renderScreen = jest.spyOn(screenModule, 'Screen');
  await renderStoredCart(199);
  // The first scan also waits until the screen has finished loading.
  await scanWithHardware([BREAD_BARCODE]);
  await findButton('Charge $200.00');
  jest.clearAllMocks();

  await scanWithHardware([OIL_BARCODE]);
  await findButton('Charge $207.00');

  expect(renderRow.mock.calls.map(([props]) => props.line.name)).toEqual(['Oil']);
  expect(renderMemberCard).not.toHaveBeenCalled();
  expect(renderScreen).not.toHaveBeenCalled();
});
