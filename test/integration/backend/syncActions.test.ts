import { chunk, range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { write } from 'firebase-functions/logger';
import { describe, expect, it, vi } from 'vitest';
import { generateSite, getMemberByRole, SITE_SIZES } from '../../../dev/data/generateSite';
import { seedDataset } from '../../../dev/data/seedDataset';
import { createIsolatedBackend, START_TIME } from './isolatedBackend';

vi.mock('firebase-functions/logger', () => ({ write: vi.fn() }));

const toTimestamp = (instant: string | number) => Timestamp.fromDate(new Date(instant));

describe('syncActions', () => {
  it('answers an empty batch with the server time and writes nothing', async () => {
    const { members, sendActions, dumpDatabase } = await createIsolatedBackend();
    const initialDump = await dumpDatabase();

    expect(await sendActions(members.proctor, [])).toEqual({
      results: [],
      records: { checkIns: [], workLogs: [], absenceReports: [], envelopeReceipts: [] },
      serverTime: '2026-03-15T09:00:00.000Z',
    });
    expect(await dumpDatabase()).toEqual(initialDump);
  });

  it('stores device times as timestamps with the clock skew, and date-like text as text', async () => {
    const { members, actions, sendActions, readCollection } = await createIsolatedBackend();
    const [start, end] = [actions.recordWorkStart(-20), actions.recordWorkEnd(-15)];
    const receipt = actions.recordEnvelopeReceipt(-12, { notes: start.createdAt });

    await sendActions(members.supervisor, [start, end, receipt], START_TIME - 600_000);

    const entry = { receivedAt: toTimestamp(START_TIME), clockSkewMs: 600_000 };
    expect(await readCollection('workLogs')).toMatchObject([
      {
        startAt: toTimestamp(start.createdAt),
        endAt: toTimestamp(end.createdAt),
        entries: [entry, entry],
      },
    ]);
    expect(await readCollection('checkIns')).toMatchObject([
      { at: toTimestamp(start.createdAt), source: 'supervisor' },
    ]);
    expect(await readCollection('envelopeReceipts')).toMatchObject([{ notes: start.createdAt }]);
  });

  it('replays first results with current records and writes nothing', async () => {
    const { members, actions, sendActions, dumpDatabase } = await createIsolatedBackend();
    const batch = [actions.recordWorkEnd(60), actions.recordWorkStart(10), { id: 'malformed' }];
    const first = await sendActions(members.supervisor, batch);
    const earlierStart = actions.recordWorkStart(5);
    await sendActions(members.coordinator, [earlierStart]);
    const dump = await dumpDatabase();

    const replay = await sendActions(members.supervisor, batch);

    expect(first.results.map(({ errorCode }) => errorCode)).toEqual([
      'no_start',
      undefined,
      'invalid_action',
    ]);
    expect(replay.results).toEqual(first.results);
    expect(replay.records.workLogs).toMatchObject([
      { startAt: earlierStart.createdAt, version: 2 },
    ]);
    expect(await dumpDatabase()).toEqual(dump);
  });

  it('applies an action once when it is repeated in a batch and delivered in parallel', async () => {
    const { members, actions, getOutcomes, readCollection } = await createIsolatedBackend();
    const checkIn = actions.recordCheckIn();

    const outcomes = await Promise.all(
      range(8).map(() => getOutcomes(members.proctor, [checkIn, checkIn])),
    );

    expect(outcomes.flat()).toEqual(Array(16).fill('applied'));
    expect(await readCollection('checkIns')).toMatchObject([
      { version: 1, entries: [{ actionId: checkIn.id }] },
    ]);
  });

  it('rejects each malformed action alone and logs it', async () => {
    const { members, ids, actions, getOutcomes, readDocument } = await createIsolatedBackend();
    const unstorable = { nested: [[1]], __name__: 1, '': 'x'.repeat(2_000_000) };
    const receipt = actions.recordEnvelopeReceipt(0, { envelopeCount: 100, ...unstorable });
    const malformed = [
      null,
      'text',
      { ...actions.recordWorkStart(), id: 7 },
      { ...actions.recordWorkStart(), type: 'grantRole' },
      { ...actions.recordWorkStart(), payload: [] },
      { ...actions.recordWorkStart(), createdAt: '0000-01-01T00:00:00Z' },
    ];

    expect(
      await getOutcomes(members.supervisor, [...malformed, receipt, actions.recordWorkStart()]),
    ).toEqual([...malformed.map(() => 'invalid_action'), 'envelope_count_invalid', 'applied']);
    expect(await readDocument(`actionLog/${members.supervisor.id}_${receipt.id}`)).toMatchObject({
      status: 'rejected',
      type: 'recordEnvelopeReceipt',
      eventId: ids.event,
      rawAction: expect.stringContaining('"envelopeCount":100'),
    });
  });

  it('stores codes and ids with control characters or a lone surrogate', async () => {
    const { members, actions, getOutcomes, readCollection } = await createIsolatedBackend();
    const report = actions.submitAbsenceReport(0, { codes: ['a\u0000\nb', 'c\ud83d'] });

    expect(await getOutcomes(members.roomSupervisor, [{ ...report, id: 'id\ud83d' }])).toEqual([
      'applied',
    ]);
    expect(await readCollection('absenceReports')).toMatchObject([
      { codes: ['a\u0000\nb', 'c\ufffd'] },
    ]);
  });

  it("refuses the author's own badge as a candidate code", async () => {
    const { members, actions, getOutcomes } = await createIsolatedBackend();
    const draft = actions.saveAbsenceDraft(0, {
      codes: [members.roomSupervisor.assignment.badgeCode],
    });

    expect(await getOutcomes(members.roomSupervisor, [draft])).toEqual(['staff_badge']);
  });

  it.each([
    ['assignments', { arrivalTime: '7h' }],
    ['workLogs', { entries: 'none' }],
    ['checkIns', { entries: 'none' }],
  ])(
    'rejects only the action that needs a malformed document of %s',
    async (collection, fields) => {
      const { database, members, actions, getOutcomes, readDocument } =
        await createIsolatedBackend();
      const path = `${collection}/${members.proctor.assignment.id}`;
      await database.doc(path).set(fields, { merge: true });
      const storedDocument = await readDocument(path);

      const outcomes = await getOutcomes(members.supervisor, [
        actions.recordWorkStart(),
        actions.recordEnvelopeReceipt(),
      ]);

      expect(outcomes).toEqual(['invalid_document', 'applied']);
      expect(await readDocument(path)).toEqual(storedDocument);
      expect(write).toHaveBeenCalledWith(expect.objectContaining({ severity: 'ERROR', path }));
    },
  );

  it('keeps the actions of a cancelled assignment in the action log', async () => {
    const { database, members, ids, actions, getOutcomes, readDocument } =
      await createIsolatedBackend();
    await database
      .doc(`assignments/${members.proctor.assignment.id}`)
      .update({ status: 'cancelled' });

    for (const [author, action] of [
      [members.proctor, actions.recordCheckIn(-5)],
      [members.supervisor, actions.recordWorkStart(-4)],
    ]) {
      expect(await getOutcomes(author, [action])).toEqual(['assignment_not_confirmed']);
      expect(await readDocument(`actionLog/${author.id}_${action.id}`)).toEqual({
        staffId: author.id,
        staffName: author.name,
        actionId: action.id,
        type: action.type,
        payload: action.payload,
        createdAt: toTimestamp(action.createdAt),
        receivedAt: toTimestamp(START_TIME),
        clockSkewMs: 0,
        status: 'rejected',
        errorCode: 'assignment_not_confirmed',
        eventId: ids.event,
        siteId: ids.site,
        shift: 'morning',
      });
    }
  });

  it('makes the earliest entries effective when two phones sync overlapping queues at once', async () => {
    const backend = await createIsolatedBackend();
    const site = generateSite({ size: SITE_SIZES.typical, seed: 1 });
    await seedDataset(backend, site);
    const authors = [getMemberByRole(site, 'supervisor'), getMemberByRole(site, 'coordinator')];
    const team = site.staff
      .flatMap(({ assignments }) => assignments)
      .filter(({ supervisorId }) => supervisorId === authors[0].id);

    // The phones scan in opposite orders, and each has the earlier time for every second person.
    const syncQueue = async (author, authorIndex: number) => {
      const scans = team.map(({ id: assignmentId, badgeCode: scannedCode }, index) => {
        const minute = (index + authorIndex) % 2;
        return [
          backend.actions.recordWorkStart(minute, { assignmentId, scannedCode }),
          backend.actions.recordWorkEnd(60 + minute, { assignmentId, scannedCode }),
        ];
      });
      for (const batch of chunk((authorIndex === 0 ? scans : scans.reverse()).flat(), 100)) {
        await backend.sendActions(author, batch);
      }
    };
    await Promise.all(authors.map(syncQueue));

    expect(await backend.readCollection('actionLog')).toHaveLength(team.length * 4);
    for (const [index, { id }] of team.entries()) {
      const { entries, ...workLog } = await backend.readDocument(`workLogs/${id}`);
      expect(entries).toHaveLength(4);
      expect(workLog).toMatchObject({
        startAt: toTimestamp(START_TIME),
        endAt: toTimestamp(START_TIME + 3_600_000),
        recordedBy: authors[index % 2].id,
        version: 4,
      });
    }
  });
});
