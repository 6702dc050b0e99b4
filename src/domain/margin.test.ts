import { calculateMargin } from './margin';

test('the margin is the profit as a share of the price', () => {
  expect(calculateMargin(1500, 1000, 0)).toEqual({ profit: 500, rate: 3330 });
});

test('included tax is not profit', () => {
  expect(calculateMargin(1200, 600, 2000)).toEqual({ profit: 500, rate: 5000 });
});

test('a price of zero loses the cost', () => {
  expect(calculateMargin(0, 600, 0)).toEqual({ profit: -600, rate: 0 });
});
