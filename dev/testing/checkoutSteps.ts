import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Member } from '../../src/domain/masterRecords';
import type { Money } from '../../src/domain/units';
import type { Ledger } from '../../src/services/ledger';
import { createMember, createProduct, postMoney } from './factories';
import { renderApp } from './renderApp';

export const OIL_BARCODE = '4006381333931';
export const BREAD_BARCODE = '5012345678900';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** Opens Checkout in a shop that sells Oil at 7.00 and Bread at 30.00. */
export async function renderCheckout({ seed, ...options }: RenderOptions = {}) {
  const app = await renderApp({
    ...options,
    async seed(ledger) {
      await createProduct(ledger, { name: 'Oil', barcode: OIL_BARCODE, retailPrice: 700 });
      await createProduct(ledger, { name: 'Bread', barcode: BREAD_BARCODE, retailPrice: 3000 });
      await seed?.(ledger);
    },
  });
  await app.navigate('Checkout');
  return app;
}

export async function createFundedMember(
  ledger: Ledger,
  storedValue: Money,
  fields: Partial<Member> = {},
): Promise<Member> {
  const member = await createMember(ledger, fields);
  await postMoney(ledger, { type: 'topUp', memberId: member.id, amount: storedValue });
  return member;
}

type Terminator = 'Enter' | 'CR LF' | 'Tab' | 'nothing';

const fieldTexts = new WeakMap<object, string>();

/** Types key by key into a field that drops every `clear()`, which is the worst case on a phone. */
export async function scanWithHardware(
  barcodes: string[],
  terminator: Terminator = 'Enter',
): Promise<void> {
  const input = await screen.findByLabelText('Scanner gun input');
  const endEvents = {
    Enter: ['submitEditing'],
    'CR LF': ['submitEditing', 'submitEditing'],
    Tab: ['blur'],
    nothing: [],
  }[terminator];
  await act(async () => {
    for (const barcode of barcodes) {
      for (const key of barcode) {
        fieldTexts.set(input, (fieldTexts.get(input) ?? '') + key);
        fireEvent.changeText(input, fieldTexts.get(input));
      }
      endEvents.forEach(eventName => fireEvent(input, eventName));
    }
  });
}

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name, disabled: false });
}
