import { buildCardListEntries } from './cardListEntries';

const getKey = (item: string) => item;

test('neighbours with one section title share a header and a card', () => {
  const entries = buildCardListEntries(['a1', 'a2', 'b1'], getKey, item => ({
    title: item.charAt(0),
  }));

  expect(entries).toMatchObject([
    { section: { title: 'a' } },
    { item: 'a1', isFirst: true, isLast: false },
    { item: 'a2', isFirst: false, isLast: true },
    { section: { title: 'b' } },
    { item: 'b1', isFirst: true, isLast: true },
  ]);
});

test('items with no sections form one card', () => {
  expect(buildCardListEntries(['a', 'b'], getKey)).toMatchObject([
    { item: 'a', isFirst: true, isLast: false },
    { item: 'b', isFirst: false, isLast: true },
  ]);
});
