import { expect, test } from 'vitest';
import { createDomainScope, toInstant } from '../../test/fixtures/domainScope';
import { applyAction, applyActions } from './applyAction';

const payload = { assignmentId: 'proctor-morning', scannedCode: 'SNT-proctor' };
const start = {
  id: 'start',
  type: 'recordWorkStart',
  payload,
  createdAt: toInstant('06:00'),
} as const;
const end = { id: 'end', type: 'recordWorkEnd', payload, createdAt: toInstant('12:00') } as const;

function createPhoneScope() {
  const { data, getGrant } = createDomainScope();
  const context = {
    grant: getGrant('supervisor'),
    authorName: 'João',
    ownBadgeCodes: [],
    now: toInstant('12:00'),
    clockSkewMs: null,
  };
  return { data, context };
}

test('on the phone, an entry has no time of receipt', () => {
  const { data, context } = createPhoneScope();
  expect(applyAction(start, data, context).records.workLogs).toMatchObject([
    { entries: [{ authorId: 'supervisor', authorName: 'João', receivedAt: null }] },
  ]);
});

test('each action of a batch sees the earlier ones, and the input is not modified', () => {
  const { data, context } = createPhoneScope();
  const original = structuredClone(data);
  const batch = applyActions([end, start, end], data, context);
  expect(batch.results.map(({ status }) => status)).toEqual(['rejected', 'applied', 'applied']);
  expect(data).toEqual(original);
  expect(batch.data.absenceReports).toBe(data.absenceReports);
});
