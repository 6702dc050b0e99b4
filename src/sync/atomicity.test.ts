import { voidDocument } from '../services/documents/voidDocument';
import { connectDevice, createSyncedDevices } from '../../dev/testing/createSyncedDevices';
import { expectAtomicWrite } from '../../dev/testing/expectAtomicWrite';
import { buildLine, createProduct, postTrade } from '../../dev/testing/factories';

test('a failure of any statement stores neither a pulled page nor its cursor', async () => {
  await expectAtomicWrite(async ledger => {
    const { server, first } = await createSyncedDevices();
    const product = await createProduct(first.ledger, { openingQuantity: 10_000 });
    await postTrade(first.ledger, [buildLine(product, 3000, 100)]);
    const { id } = await postTrade(first.ledger, [buildLine(product, 1000, 100)]);
    await voidDocument(first.ledger, { documentId: id });
    await first.push();
    const device = await connectDevice(server, ledger);
    return () => device.pull();
  });
});
