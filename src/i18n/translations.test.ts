import { en } from './en';
import { es } from './es';
import { resolveLanguage } from './index';
import { zh } from './zh';

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Maps each key to its interpolated names. `count` is left out, since a singular may spell it. */
function getPlaceholdersByKey(translations: object, isKeyIncluded: (key: string) => boolean) {
  const entries = flattenTexts(translations).filter(([key]) => isKeyIncluded(key));
  return Object.fromEntries(
    entries.map(([key, text]) => {
      const names = new Set(text.match(/{{.+?}}/g));
      names.delete('{{count}}');
      return [key, [...names].sort()];
    }),
  );
}

describe.each(Object.keys(en) as (keyof typeof en)[])('the %s namespace', namespace => {
  test('has the same keys and placeholders in Spanish as in English', () => {
    const isKeyIncluded = (key: string) => !key.endsWith('_many');

    expect(getPlaceholdersByKey(es[namespace], isKeyIncluded)).toEqual(
      getPlaceholdersByKey(en[namespace], isKeyIncluded),
    );
  });

  test('has the same keys and placeholders in Chinese, which has no singular', () => {
    const isKeyIncluded = (key: string) => !key.endsWith('_one');

    expect(getPlaceholdersByKey(zh[namespace], isKeyIncluded)).toEqual(
      getPlaceholdersByKey(en[namespace], isKeyIncluded),
    );
  });
});

test.each([
  ['system', 'es-MX', 'es'],
  ['system', 'zh-Hans-CN', 'zh'],
  ['system', 'sw-KE', 'en'],
  ['zh', 'es-MX', 'zh'],
] as const)(
  'resolveLanguage with preference %s on a %s phone gives %s',
  (preference, locale, expected) => {
    expect(resolveLanguage(preference, locale)).toBe(expected);
  },
);
