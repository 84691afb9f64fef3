import { Timestamp } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';
import { serializeDocument } from './serializeDocument';

it('converts instant fields at any depth and leaves text in the same form', () => {
  const text = '2026-03-15T09:00:00.123Z';
  const buildDocument = (instant: unknown) => ({
    arrivalTime: instant,
    shiftEndsAt: { morning: instant, afternoon: null },
    sites: { at: { morning: { expiresAt: instant, ownRoomIds: [text] } } },
    entries: [{ at: instant, notes: text, revert: { at: instant, reason: text } }],
    endAt: null,
    codes: [text],
  });

  expect(serializeDocument(buildDocument(text))).toEqual(
    buildDocument(Timestamp.fromDate(new Date(text))),
  );
});
