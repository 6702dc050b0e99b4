import { screen } from '@testing-library/react-native';
import { WHOLESALE_LEVEL_ID } from '../../src/domain/masterRecords';
import { listDocuments } from '../../src/services/documentQueries/listDocuments';
import { createParty, createProduct } from './factories';
import { createSignedInApp } from './renderApp';

/** A shop with Tea (retail 10, wholesale 8) and a Wholesale customer whose credit limit is 5. */
export async function createTeaShop(options: Parameters<typeof createSignedInApp>[0] = {}) {
  const app = await createSignedInApp(options);
  const { ledger } = app;
  const tea = await createProduct(ledger, {
    name: 'Tea',
    barcode: '12345678',
    wholesalePrice: 800,
  });
  const customer = await createParty(ledger, {
    name: 'Riverside',
    priceLevelId: WHOLESALE_LEVEL_ID,
    creditLimit: 500,
  });
  return {
    ...app,
    tea,
    customer,
    async openSaleOfTea(partyId?: string) {
      await app.start();
      await app.navigate('DocumentEditor', {
        type: 'sale',
        partyId,
        lines: [{ productId: tea.id, quantity: 1000 }],
      });
      await screen.findByLabelText('More Tea');
    },
    async openDocument(documentId: string) {
      await app.start();
      await app.navigate('DocumentDetail', { documentId });
      await screen.findByText('Recorded');
    },
    listSaved: async () => (await listDocuments(ledger)).documents,
  };
}
