import { DomainError } from '../domain/errors';
import { createFormatters } from './formatters';
import { getErrorMessage } from './getErrorMessage';
import { i18n } from './index';

function buildFormatters({ locale = 'en-US', currency = 'USD', language = 'en' } = {}) {
  return createFormatters({ locale, currency, language, t: i18n.getFixedT(language, 'common') });
}

describe('money', () => {
  test('is exact at the document limit', () => {
    expect(buildFormatters().formatMoney(999_999_999_999)).toBe('$9,999,999,999.99');
  });

  test('takes a minus sign when negative', () => {
    expect(buildFormatters().formatMoney(-520)).toBe('−$5.20');
  });

  test('has no sign at zero', () => {
    expect(buildFormatters().formatSignedMoney(-0)).toBe('$0.00');
  });

  test('omits zero decimals in a currency without a minor unit', () => {
    expect(buildFormatters({ currency: 'JPY' }).formatMoney(150_000)).toBe('¥1,500');
  });

  test('keeps a fraction in a currency without a minor unit', () => {
    expect(buildFormatters({ currency: 'JPY' }).formatMoney(1250)).toBe('¥12.50');
  });

  test("is editable with the locale's decimal separator", () => {
    expect(buildFormatters({ locale: 'de-DE' }).formatMoneyInput(123_450)).toBe('1234,50');
  });
});

describe('quantity', () => {
  test.each([
    [1000, 'box', '1 box'],
    [-2000, 'box', '−2 boxes'],
    [1500, 'loaf', '1.5 loaves'],
    [2000, 'bundle', '2 bundle'],
  ])('%d of %s reads %s', (quantity, unit, expected) => {
    expect(buildFormatters().formatQuantity(quantity, unit)).toBe(expected);
  });

  test('translates a built-in unit', () => {
    expect(buildFormatters({ language: 'es' }).formatQuantity(2000, 'box')).toBe('2 cajas');
  });

  test('keeps the Spanish plural at a million', () => {
    expect(buildFormatters({ language: 'es' }).formatUnit('box', 1_000_000_000)).toBe('cajas');
  });
});

describe('dates', () => {
  test('a business date keeps its day in any time zone', () => {
    expect(buildFormatters().formatDate('2020-03-14')).toBe('Mar 14, 2020');
  });

  test("month names follow the app's language", () => {
    expect(buildFormatters({ language: 'zh' }).formatDate('2020-03-14')).toBe('2020年3月14日');
  });

  test('the current day reads Today', () => {
    expect(buildFormatters().formatRelativeDate(Date.now())).toBe('Today');
  });
});

describe('getErrorMessage', () => {
  test("finds a prefixed code in its area's namespace and formats its amount", () => {
    const error = new DomainError('ledger.creditLimitExceeded', { name: 'Ana', amount: 1250 });

    expect(getErrorMessage(error, buildFormatters())).toBe(
      'This takes Ana $12.50 over their credit limit.',
    );
  });

  test('keeps translation syntax in a name as text', () => {
    const error = new DomainError('goods.duplicateBarcode', { name: '$t(common:save) {{x}} <b>' });

    expect(getErrorMessage(error, buildFormatters())).toBe(
      '$t(common:save) {{x}} <b> already has this barcode.',
    );
  });

  test.each([new Error('SQLITE_FULL'), new DomainError('unlistedCode')])(
    'shows no internal text for %s',
    error => {
      expect(getErrorMessage(error, buildFormatters())).toBe(
        'Something went wrong. Please try again.',
      );
    },
  );
});

test.each([
  ['2024-03-01', '2024-03-31', 'Mar 1 – Mar 31, 2024'],
  ['2023-12-01', '2024-01-31', 'Dec 1, 2023 – Jan 31, 2024'],
])('the range from %s to %s names each year once', (from, to, expected) => {
  expect(buildFormatters().formatDateRange({ from, to })).toBe(expected);
});
