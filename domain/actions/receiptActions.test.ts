import { expect, test } from 'vitest';
import { createDomainScope, toInstant } from '../../test/fixtures/domainScope';
import { buildReceiptActions } from '../receiptForm';

const room = { roomId: 'room1', shift: 'morning' } as const;
const details = {
  envelopeCount: 2,
  deliveredBy: 'Márcia',
  deliveredById: null,
  discrepancy: false,
  notes: '',
};

test.each([
  ['supervisor', 'room1', 'applied'],
  ['coordinator', 'room2', 'applied'],
  ['otherSupervisor', 'room2', 'applied'],
  ['otherSupervisor', 'room1', 'not_authorized'],
  ['roomSupervisor', 'room1', 'not_authorized'],
  ['coordinator', 'missing', 'not_found'],
])('a receipt by %s for %s is %s', (authorId, roomId, expected) => {
  const payload = { ...room, ...details, roomId };
  expect(createDomainScope().apply(authorId, 'recordEnvelopeReceipt', payload, '12:00')).toBe(
    expected,
  );
});

test('a correction replaces both the effective and the superseded receipt', () => {
  const scope = createDomainScope();
  const getReceipt = () => scope.data.envelopeReceipts.get('room1_morning');
  scope.apply('supervisor', 'recordEnvelopeReceipt', { ...room, ...details }, '12:00');
  expect(
    scope.apply(
      'coordinator',
      'recordEnvelopeReceipt',
      { ...room, ...details, envelopeCount: 3 },
      '12:05',
    ),
  ).toBe('already_recorded');
  expect(getReceipt()).toMatchObject({ envelopeCount: 2, receivedBy: 'supervisor', notes: null });

  const actions = buildReceiptActions(
    room,
    { ...details, envelopeCount: 4, reason: 'Miscounted' },
    getReceipt().entries,
  );
  const results = actions.map(({ type, payload }) =>
    scope.apply('supervisor', type, payload, '12:10'),
  );
  expect(results).toEqual(['applied', 'applied', 'applied']);
  expect(getReceipt()).toMatchObject({ envelopeCount: 4, at: toInstant('12:10') });
  expect(getReceipt().entries.map(({ revert }) => revert?.reason)).toEqual([
    'Miscounted',
    'Miscounted',
    undefined,
  ]);
});
