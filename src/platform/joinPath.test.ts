import { joinPath } from './joinPath';

test('joinPath appends a file name', () => {
  expect(joinPath('/images', 'a b.jpg')).toBe('/images/a b.jpg');
});

test.each(['', '.', '..', '../shop.db', 'a/b.jpg', 'a\\b.jpg'])('joinPath refuses %p', name => {
  expect(() => joinPath('/images', name)).toThrow('single path segment');
});
