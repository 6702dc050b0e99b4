import { evaluateTenders, getUsableStoredValue, settleTenders, type Tender } from './tenders';

function buildCashTender(amount: number): Tender {
  return { method: 'cash', fundAccountId: 'cash', amount };
}

function buildBankTender(amount: number): Tender {
  return { method: 'other', fundAccountId: 'bank', amount };
}

describe('evaluateTenders', () => {
  it('gives change for cash above the total', () => {
    expect(evaluateTenders(700, [buildCashTender(2000)])).toEqual({
      kind: 'settled',
      change: 1300,
    });
  });

  it('reports the remainder of a part payment', () => {
    expect(evaluateTenders(700, [buildBankTender(500)])).toEqual({ kind: 'short', remainder: 200 });
  });

  it('gives no change from another account', () => {
    expect(evaluateTenders(700, [buildBankTender(900)])).toEqual({ kind: 'overpaid', excess: 200 });
  });
});

describe('settleTenders', () => {
  it('takes the change out of the cash', () => {
    expect(settleTenders(2700, [buildBankTender(2000), buildCashTender(1000)])).toEqual({
      payments: [
        { fundAccountId: 'bank', amount: 2000 },
        { fundAccountId: 'cash', amount: 700 },
      ],
      cashAmount: 1000,
      change: 300,
    });
  });

  it('joins tenders to one account', () => {
    const { payments } = settleTenders(700, [buildCashTender(200), buildCashTender(1000)]);
    expect(payments).toEqual([{ fundAccountId: 'cash', amount: 700 }]);
  });
});

test('getUsableStoredValue is zero on an overdrawn card', () => {
  expect(getUsableStoredValue(-2500, [])).toBe(0);
});
