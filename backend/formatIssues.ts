import type { z } from 'zod';

/** Lists the invalid fields on one line, without their values. */
export function formatIssues(error: z.ZodError): string {
  return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ');
}
