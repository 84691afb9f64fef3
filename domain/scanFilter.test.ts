import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createScanFilter, VIEW_TIMEOUT_MS } from './scanFilter';

const FRAME = { x: 0, y: 0, width: 300, height: 300 };
const CENTER = { x: 110, y: 110, width: 80, height: 80 };
const LEFT = { ...CENTER, x: 10 };
const RIGHT = { ...CENTER, x: 210 };
const OUTSIDE = { ...CENTER, x: 280 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const heldIntervalArbitrary = fc.integer({ min: 0, max: VIEW_TIMEOUT_MS });

/** Each detection is `[millisecondsSincePrevious, code, bounds, frame]`. */
function listScans(detections): string[] {
  let now = 0;
  const acceptDetection = createScanFilter({ now: () => now });
  return detections
    .filter(([delayMs, code, bounds = CENTER, frame = FRAME]) => {
      now += delayMs;
      return acceptDetection({ code, bounds }, frame);
    })
    .map(([, code]) => code);
}

test('a code held in view is one scan, wherever it moves', () => {
  const detectionArbitrary = fc.tuple(
    heldIntervalArbitrary,
    fc.constant('A'),
    fc.constantFrom(CENTER, LEFT, OUTSIDE, null),
  );
  fc.assert(
    fc.property(fc.array(detectionArbitrary, { maxLength: 100, size: 'max' }), (detections) => {
      expect(listScans([[0, 'A'], ...detections])).toEqual(['A']);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every change of the code at one position is a scan, at any speed', () => {
  const detectionArbitrary = fc.tuple(heldIntervalArbitrary, fc.constantFrom('A', 'B', 'C'));
  fc.assert(
    fc.property(fc.array(detectionArbitrary, { maxLength: 100, size: 'max' }), (detections) => {
      const codes = detections.map(([, code]) => code);
      expect(listScans(detections)).toEqual(
        codes.filter((code, index) => code !== codes[index - 1]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('two codes that are reported in the same frames are one scan each', () => {
  const frameArbitrary = fc.tuple(fc.integer({ min: 16, max: 700 }), fc.boolean());
  fc.assert(
    fc.property(
      fc.array(frameArbitrary, { minLength: 1, maxLength: 50, size: 'max' }),
      (frames) => {
        const detections = frames.flatMap(([delayMs, isReversed]) => {
          const [first, second] = isReversed
            ? [
                ['B', RIGHT],
                ['A', LEFT],
              ]
            : [
                ['A', LEFT],
                ['B', RIGHT],
              ];
          return [
            [delayMs, ...first],
            [1, ...second],
          ];
        });
        expect(listScans(detections).sort()).toEqual(['A', 'B']);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['with positions', { A: LEFT, B: RIGHT }],
  ['without positions', { A: null, B: null }],
])('two codes that alternate at random %s repeat at most once each', (_, boundsByCode) => {
  const detectionArbitrary = fc.tuple(heldIntervalArbitrary, fc.constantFrom('A', 'B'));
  fc.assert(
    fc.property(fc.array(detectionArbitrary, { maxLength: 200, size: 'max' }), (detections) => {
      const scans = listScans(
        detections.map(([delayMs, code]) => [delayMs, code, boundsByCode[code]]),
      );
      for (const code of ['A', 'B'])
        expect(scans.filter((scan) => scan === code).length).toBeLessThanOrEqual(2);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a code that returns to an empty view is a new scan', () => {
  expect(
    listScans([
      [0, 'A'],
      [VIEW_TIMEOUT_MS + 1, 'A'],
    ]),
  ).toEqual(['A', 'A']);
});

test.each([[RIGHT], [null]])('a quick A, B, A with B at %j repeats A', (bounds) => {
  expect(
    listScans([
      [0, 'A', LEFT],
      [300, 'B', bounds],
      [300, 'A', LEFT],
    ]),
  ).toEqual(['A', 'B', 'A']);
});

test('a code outside the frame is ignored until it enters', () => {
  expect(
    listScans([
      [0, 'A', OUTSIDE],
      [300, 'A', OUTSIDE],
    ]),
  ).toEqual([]);
  expect(
    listScans([
      [0, 'A', OUTSIDE],
      [300, 'A', CENTER],
    ]),
  ).toEqual(['A']);
});

test('a paused reader keeps tracking a held code, and scans a new one on resume', () => {
  const heldWhilePaused = [1000, 'A', CENTER, null];
  expect(listScans([[0, 'A'], heldWhilePaused, heldWhilePaused, [1000, 'A']])).toEqual(['A']);
  expect(listScans([heldWhilePaused])).toEqual([]);
  expect(listScans([heldWhilePaused, [300, 'A']])).toEqual(['A']);
});
