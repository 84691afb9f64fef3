import type { StaffGrant } from '../documents';
import type { RecordSet } from '../records';
import type { ActionErrorCode, ActionResult } from './results';

export type ActionContext = {
  /** The author's grant. `grant.staffId` is the author of every action. */
  grant: StaffGrant;
  authorName: string;
  /** The author's own badge codes, which are refused in an absence report. */
  ownBadgeCodes: readonly string[];
  /** Server time on the server, device time on the phone. */
  now: string;
  /** Server time minus the request's `sentAt`. Null on the phone, where entries are optimistic. */
  clockSkewMs: number | null;
};

export type ActionOutcome = {
  status: ActionResult['status'];
  errorCode?: ActionErrorCode;
  /** The records that the action changed, each with an incremented `version`. */
  records: Partial<RecordSet>;
};

export function rejectAction(errorCode: ActionErrorCode): ActionOutcome {
  return { status: 'rejected', errorCode, records: {} };
}

/** The outcome of a valid action: applied if it is the effective one, otherwise superseded. */
export function acceptAction(
  isEffective: boolean,
  records: Partial<RecordSet> = {},
  supersededCode: ActionErrorCode = 'already_recorded',
): ActionOutcome {
  return isEffective
    ? { status: 'applied', records }
    : { status: 'superseded', errorCode: supersededCode, records };
}
