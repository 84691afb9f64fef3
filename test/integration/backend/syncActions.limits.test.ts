import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { syncActions } from '../../../backend/actions/syncActions';
import { createIsolatedBackend } from './isolatedBackend';

describe('syncActions limits', () => {
  it('refuses a malformed request and one with 101 actions', async () => {
    const { dependencies, members, actions, buildRequest, sendActions } =
      await createIsolatedBackend();

    await expect(
      syncActions(dependencies, buildRequest(members.proctor, { actions: [] })),
    ).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining('sentAt'),
      details: { errorCode: 'invalid_request' },
    });
    await expect(
      sendActions(members.proctor, Array(101).fill(actions.recordCheckIn())),
    ).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { errorCode: 'batch_too_large' },
    });
  });

  it('takes 100 actions in a call and 50 entries in a record', async () => {
    const { members, actions, getOutcomes } = await createIsolatedBackend();

    expect(
      await getOutcomes(
        members.proctor,
        range(100).map((minute) => actions.recordCheckIn(minute)),
      ),
    ).toEqual([
      'applied',
      ...Array(49).fill('already_recorded'),
      ...Array(50).fill('too_many_entries'),
    ]);
  });

  it('takes 2,000 characters of notes', async () => {
    const { members, actions, getOutcomes } = await createIsolatedBackend();
    const receipts = [2001, 2000].map((length) =>
      actions.recordEnvelopeReceipt(0, { notes: 'ç'.repeat(length) }),
    );

    expect(await getOutcomes(members.supervisor, receipts)).toEqual(['notes_too_long', 'applied']);
  });

  it('takes 1,000 codes in a report, also in a call too large for one commit', async () => {
    const { members, actions, sendActions } = await createIsolatedBackend();
    const buildCodes = (count: number) =>
      range(count).map((index) => String(index).padEnd(512, 'x'));
    const drafts = range(22).map((revision) =>
      actions.saveAbsenceDraft(0, { revision, codes: buildCodes(1000) }),
    );
    const oversized = actions.saveAbsenceDraft(0, { revision: 99, codes: buildCodes(1001) });

    const { results, records } = await sendActions(members.roomSupervisor, [...drafts, oversized]);

    expect(results).toMatchObject([
      ...drafts.map(() => ({ status: 'applied' })),
      { errorCode: 'too_many_codes' },
    ]);
    expect(records.absenceReports.map(({ revision }) => revision)).toEqual([21]);
  });
});
