import { calculateAxisScale, listAxisValues } from '@/domain/numbers/axis-scale';

test.each([
  ['all-zero data', [0, 0], [1000, 500, 0]],
  ['one value', [61_240], [80_000, 60_000, 40_000, 20_000, 0]],
  ['only losses', [0, 300, -300], [400, 200, 0, -200, -400]],
  ['one paisa', [0.01], [1, 0]],
  ['₹100 crore', [1e9], [1e9, 7.5e8, 5e8, 2.5e8, 0]],
])('chooses round axis values for %s', (_description, values, expected) => {
  expect(listAxisValues(calculateAxisScale(values))).toEqual(expected);
});
