import { expect, test } from 'vitest';
import { readDetection } from './readDetection';

const bounds = { origin: { x: 1, y: 2 }, size: { width: 3, height: 4 } };

test('prefers the raw text to the parsed text, and returns nothing else but the position', () => {
  expect(
    readDetection({ raw: ' tel:123 ', data: '123', bounds, extra: { type: 'phone' } }),
  ).toEqual({
    code: 'tel:123',
    bounds: { x: 1, y: 2, width: 3, height: 4 },
  });
});

test.each([{ data: '' }, { data: ' \n' }, { data: 'null' }, { data: 'null', raw: 'null' }])(
  'ignores the empty read %j',
  (read) => {
    expect(readDetection({ ...read, bounds })).toBeUndefined();
  },
);

test.each([[undefined], [{ ...bounds, size: { width: 0, height: 0 } }]])(
  'treats the bounds %j as unknown',
  (emptyBounds) => {
    expect(readDetection({ data: 'A', bounds: emptyBounds })).toEqual({ code: 'A', bounds: null });
  },
);
