import { screen } from '@testing-library/react-native';
import type { LedgerDocument } from '../../src/domain/documents';
import { buildLine, createProduct, postTrade } from './factories';
import type { renderApp } from './renderApp';

type TestApp = Awaited<ReturnType<typeof renderApp>>;

export async function pressButton({ user }: TestApp, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

export async function pickOption({ user }: TestApp, name: RegExp): Promise<void> {
  await user.press(await screen.findByRole('radio', { name }));
}

export async function chooseBluetoothPrinter(
  app: TestApp,
  role = /Receipt printer/,
  name = /MTP-II/,
): Promise<void> {
  await app.navigate('PrintSettings');
  await pressButton(app, role);
  await pickOption(app, name);
}

/** Posts a sale that repeats one product on `lineCount` lines, and opens it. */
export async function openLongSale(app: TestApp, lineCount: number): Promise<void> {
  const product = await createProduct(app.ledger);
  const lines = Array.from({ length: lineCount }, () => buildLine(product, 1000, 100));
  const sale = await postTrade(app.ledger, lines);
  await app.navigate('DocumentDetail', { documentId: sale.id });
}

/** Posts a cash sale of 2 boxes at 15.00 for each name, and opens it. */
export async function openNewSale(app: TestApp, names = ['Hex bolt M8']): Promise<LedgerDocument> {
  const lines = [];
  for (const name of names) {
    lines.push(buildLine(await createProduct(app.ledger, { name, unit: 'box' }), 2000, 1500));
  }
  const sale = await postTrade(app.ledger, lines);
  await app.navigate('DocumentDetail', { documentId: sale.id });
  return sale;
}
