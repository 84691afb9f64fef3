import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAction } from './schemas';

const base = { id: 'action', createdAt: '2027-03-14T06:30:00-03:00' };
const room = { roomId: 'room', shift: 'morning' };
const buildScan = (payload = {}) => ({
  ...base,
  type: 'recordCheckIn',
  payload: { assignmentId: 'a', scannedCode: 'code', ...payload },
});
const buildReport = (codes) => ({
  ...base,
  type: 'submitAbsenceReport',
  payload: { ...room, declaredCount: 1, codes },
});
const buildReceipt = (payload) => ({
  ...base,
  type: 'recordEnvelopeReceipt',
  payload: { ...room, envelopeCount: 1, deliveredBy: 'Ana', discrepancy: false, ...payload },
});

test('normalizes the time, trims the code and strips forged fields', () => {
  expect(
    parseAction(buildScan({ scannedCode: ' code\n', authorId: 'other', role: 'coordinator' })),
  ).toEqual({
    action: { ...buildScan(), createdAt: '2027-03-14T09:30:00.000Z' },
  });
});

test.each([
  ['512 characters', buildScan({ scannedCode: 'x'.repeat(512) }), undefined],
  ['513 characters', buildScan({ scannedCode: 'x'.repeat(513) }), 'invalid_code_length'],
  ['a blank code', buildScan({ scannedCode: ' ' }), 'invalid_code_length'],
  ['a slash in a payload id', buildScan({ assignmentId: 'a/b' }), 'invalid_action'],
  ['a reserved id', buildScan({ assignmentId: '__a__' }), 'invalid_action'],
  ['a slash in the action id', { ...buildScan(), id: 'a/b' }, 'invalid_action'],
  [
    'a year that Firestore cannot store',
    { ...buildScan(), createdAt: '0000-01-01T00:00:00Z' },
    'invalid_action',
  ],
  ['1,000 codes', buildReport(Array(1000).fill('x')), undefined],
  ['1,001 codes', buildReport(Array(1001).fill('x')), 'too_many_codes'],
  [
    'codes over the document size',
    buildReport(Array(1000).fill('é'.repeat(512))),
    'too_many_codes',
  ],
  ['0 envelopes', buildReceipt({ envelopeCount: 0 }), 'envelope_count_invalid'],
  ['100 envelopes', buildReceipt({ envelopeCount: 100 }), 'envelope_count_invalid'],
  [
    'null optional fields',
    buildReceipt({ envelopeCount: 99, notes: null, deliveredById: null }),
    undefined,
  ],
  [
    'a discrepancy with blank notes',
    buildReceipt({ discrepancy: true, notes: ' ' }),
    'notes_required',
  ],
  ['2,001 characters of notes', buildReceipt({ notes: 'x'.repeat(2001) }), 'notes_too_long'],
])('parses an action with %s', (_, input, expectedErrorCode) => {
  expect(parseAction(input).errorCode).toBe(expectedErrorCode);
});

test('returns an error code, and never throws, for an arbitrary payload', () => {
  const typeArbitrary = fc.constantFrom(
    'recordCheckIn',
    'saveAbsenceDraft',
    'recordEnvelopeReceipt',
    'unknown',
  );
  fc.assert(
    fc.property(typeArbitrary, fc.jsonValue(), (type, payload) => {
      expect(parseAction({ ...base, type, payload })).toHaveProperty('errorCode');
    }),
    { seed: 1 },
  );
});
