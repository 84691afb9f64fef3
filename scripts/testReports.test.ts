import { expect, test } from 'vitest';
import { countResults } from './testReports';

test.each([
  ['a passing check', true, undefined, { passed: 1, failed: 0 }],
  ['a failing check', false, undefined, { passed: 0, failed: 1 }],
  ['a Jest report', false, { numPassedTests: 5, numFailedTests: 2 }, { passed: 5, failed: 2 }],
  [
    'a crash outside any test',
    false,
    { numPassedTests: 5, numFailedTests: 0 },
    { passed: 5, failed: 1 },
  ],
  [
    'a Playwright report',
    false,
    { stats: { expected: 9, unexpected: 1, flaky: 1 } },
    { passed: 9, failed: 2 },
  ],
])('counts %s', (_description, hasSucceeded, report, expectedCounts) => {
  expect(countResults(hasSucceeded, report)).toEqual(expectedCounts);
});
