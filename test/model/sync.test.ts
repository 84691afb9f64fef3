import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { assertDequeuedActionsVisible, assertFinalInvariants } from './invariants';
import { createSimulation, recover, reopenApp, runStep } from './simulation';
import { scheduleArbitrary } from './steps';

const SEED = Number(process.env.MODEL_SEED ?? 20270314);
const SCHEDULE_COUNT = Number(process.env.MODEL_SCHEDULE_COUNT ?? 1000);

test('no record is lost, doubled or reordered under faults', { timeout: 600_000 }, async () => {
  // Removes the backoff jitter, so that a schedule replays exactly.
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const observedResults = new Set<string>();

  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const simulation = await createSimulation();
      for (const step of schedule) {
        await runStep(simulation, step);
        for (const user of simulation.users) {
          await reopenApp(user);
          assertDequeuedActionsVisible(simulation, user);
        }
      }
      await recover(simulation);
      assertFinalInvariants(simulation);
      for (const { action, status } of simulation.backend.actionLog.values()) {
        observedResults.add(`${action.type} ${status}`);
      }
    }),
    { seed: SEED, numRuns: SCHEDULE_COUNT },
  );

  // Guards against schedules too weak to cause conflicts and rejections.
  expect([...observedResults]).toEqual(
    expect.arrayContaining([
      'recordCheckIn superseded',
      'recordWorkStart superseded',
      'recordWorkStart rejected',
      'recordWorkEnd applied',
      'revertWorkEntry applied',
      'saveAbsenceDraft applied',
      'submitAbsenceReport applied',
      'recordEnvelopeReceipt superseded',
      'revertEnvelopeReceipt applied',
    ]),
  );
});
