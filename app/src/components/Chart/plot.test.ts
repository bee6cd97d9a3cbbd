import { computeValueAxis, findPointIndex, selectLabelIndexes } from './plot';

test('the axis spans negative scores', () => {
  expect(computeValueAxis([-12, 57, null]).domain).toEqual([-20, 60]);
});

test('the axis has a height when every value is 0', () => {
  expect(computeValueAxis([0, 0], [0, 0])).toEqual({ domain: [0, 1], tickValues: [0, 1] });
});

test('a value outside the requested domain widens it', () => {
  expect(computeValueAxis([-5, 40], [0, 100]).domain).toEqual([-20, 100]);
});

test('the domain is rounded as the canvas rounds it', () => {
  expect(computeValueAxis([250]).domain).toEqual([0, 260]);
});

test.each([
  [-10, 0],
  [150, 1],
  [900, 2],
])('a touch at x=%d selects point %d of 3', (x, expectedIndex) => {
  expect(findPointIndex(x, 300, 3)).toBe(expectedIndex);
});

test('labels are thinned to the number that fits', () => {
  expect(selectLabelIndexes(20, 4).indexes).toEqual([2, 7, 12, 17]);
});
