import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../../domain/recordDefaults';
import { saveRecords } from '../../../services/records/saveRecords';
import {
  findButton,
  OIL_BARCODE,
  renderCheckout,
  scanWithHardware,
} from '../../../testing/checkoutSteps';
import * as screenModule from '../../../components/Screen';
import * as lineRowModule from '../../editor/components/LineRow';
import * as memberCardModule from './CartMemberCard';

test('adding a line to a 200-line cart renders only that row and the totals', async () => {
  const renderRow = jest.spyOn(lineRowModule, 'LineRow');
  const renderMemberCard = jest.spyOn(memberCardModule, 'CartMemberCard');
  const renderScreen = jest.spyOn(screenModule, 'Screen');
  const barcodes = Array.from({ length: 200 }, (_value, index) => `9${1000 + index}`);
  const products = barcodes.map(barcode =>
    buildProduct({ name: barcode, barcode, retailPrice: 100 }),
  );
  await renderCheckout({ seed: ledger => saveRecords(ledger, 'products', products) });
  await scanWithHardware(barcodes);
  await screen.findByText('200 items', {}, { timeout: 100_000 });
  jest.clearAllMocks();

  await scanWithHardware([OIL_BARCODE]);
  await findButton('Charge $207.00');

  expect(renderRow.mock.calls.map(([props]) => props.line.name)).toEqual(['Oil']);
  expect(renderMemberCard).not.toHaveBeenCalled();
  expect(renderScreen).not.toHaveBeenCalled();
}, 120_000);
