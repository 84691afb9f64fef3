import { z } from 'zod';

export type TestCounts = { passed: number; failed: number };

/** Vitest writes the same format as Jest. */
const jestReportSchema = z
  .object({ numPassedTests: z.int(), numFailedTests: z.int() })
  .transform((report) => ({ passed: report.numPassedTests, failed: report.numFailedTests }));

const playwrightReportSchema = z
  .object({ stats: z.object({ expected: z.int(), unexpected: z.int(), flaky: z.int() }) })
  .transform(({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }));

/**
 * Counts the results of one script. A script without a `report` counts as one test, and one that
 * did not succeed always has a failure, even if it stopped before any test ran.
 */
export function countResults(hasSucceeded: boolean, report?: unknown): TestCounts {
  const { passed, failed } =
    report === undefined
      ? { passed: Number(hasSucceeded), failed: 0 }
      : z.union([jestReportSchema, playwrightReportSchema]).parse(report);
  return { passed, failed: hasSucceeded ? failed : Math.max(failed, 1) };
}
