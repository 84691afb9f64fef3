export const MAX_BATCH_SIZE = 100;
export const MAX_CODE_LENGTH = 512;
export const MAX_CODES_PER_REPORT = 1000;
/** Keeps an absence report and its action log entry under Firestore's 1 MiB document limit. */
export const MAX_REPORT_BYTES = 800_000;
export const MAX_ENTRIES_PER_RECORD = 50;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_REASON_LENGTH = 500;
export const MAX_NAME_LENGTH = 200;
export const MIN_ENVELOPE_COUNT = 1;
export const MAX_ENVELOPE_COUNT = 99;
export const MIN_COMPLAINT_LENGTH = 20;
export const MAX_COMPLAINT_LENGTH = 2000;
export const MAX_CLOCK_SKEW_MS = 5 * 60_000;
export const ACCESS_CODE_LENGTH = 6;
export const ACCESS_CODE_VALIDITY_MINUTES = 10;
/** Firestore's limit on the values of one `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;
