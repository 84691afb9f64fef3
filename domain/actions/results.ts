import { z } from 'zod';

export const actionErrorCodeSchema = z.enum([
  // status: superseded
  'already_recorded',
  'already_submitted',
  // status: rejected
  'invalid_action',
  'invalid_document',
  'not_found',
  'not_authorized',
  'assignment_not_confirmed',
  'assignment_reassigned',
  'badge_mismatch',
  'check_in_not_open',
  'check_in_closed',
  'no_start',
  'end_before_start',
  'entry_not_found',
  'too_many_entries',
  'invalid_code_length',
  'too_many_codes',
  'duplicate_code',
  'staff_badge',
  'count_over_capacity',
  'count_mismatch',
  'report_reopened',
  'envelope_count_invalid',
  'notes_required',
  'notes_too_long',
]);
export type ActionErrorCode = z.infer<typeof actionErrorCodeSchema>;

export const actionResultSchema = z.object({
  id: z.string(),
  status: z.enum(['applied', 'superseded', 'rejected']),
  /** A code added by a newer server must not make an installed app discard the reply. */
  errorCode: actionErrorCodeSchema.nullish().catch('invalid_action'),
});
export type ActionResult = z.infer<typeof actionResultSchema>;
