import { createHistogram } from './histogram';

it('counts each return in a bin of round width', () => {
  const bins = createHistogram([-12, -3, -1, 4, 50]).filter(({ count }) => count > 0);

  expect(bins).toEqual([
    { fromPct: -15, toPct: -10, count: 1 },
    { fromPct: -5, toPct: 0, count: 2 },
    { fromPct: 0, toPct: 5, count: 1 },
    { fromPct: 45, toPct: 50, count: 1 },
  ]);
});

it('does not count a return of 0 as a profit', () => {
  expect(createHistogram([0, 0]).map(({ count }) => count)).toEqual([2, 0]);
});

it('puts an outlier in the outer bin instead of stretching the axis', () => {
  const pcts = [...Array.from({ length: 99 }, (_, index) => index - 49), 90_000];

  const bins = createHistogram(pcts);

  expect(bins.at(-1)).toEqual({ fromPct: 40, toPct: 50, count: 10 });
});
