import fc from 'fast-check';
import { CALL_FAULTS, type CallFault } from '../fakes/callFaults';

const MINUTE_MS = 60_000;

function defineStep<Kind extends string, Fields>(
  kind: Kind,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc
    .tuple(fc.nat(2), fc.record(fields))
    .map(([phoneIndex, values]) => ({ kind, phoneIndex, ...(values as Fields) }));
  return { weight, arbitrary };
}

const stepArbitrary = fc.oneof(
  defineStep('scan', 12, { choice: fc.nat(11) }),
  defineStep('undo', 3, { choice: fc.nat(11) }),
  defineStep('failCalls', 4, {
    faults: fc.array(fc.constantFrom(...(Object.keys(CALL_FAULTS) as CallFault[])), {
      minLength: 1,
      maxLength: 3,
    }),
  }),
  defineStep('interruptWrite', 4, {
    skippedWriteCount: fc.nat(6),
    effect: fc.constantFrom('killBefore', 'killAfter', 'fail'),
  }),
  defineStep('restart', 1, {}),
  defineStep('setNetwork', 4, { mode: fc.constantFrom('online', 'offline', 'unresponsive') }),
  defineStep('delayListeners', 2, { isDelayed: fc.boolean() }),
  defineStep('revokeToken', 1, {}),
  defineStep('jumpClock', 2, {
    offsetMs: fc.constantFrom(-600, -7, 0, 7, 600).map((minutes) => minutes * MINUTE_MS),
  }),
  defineStep('wait', 2, { durationMs: fc.constantFrom(2000, 16_000, 40_000) }),
  defineStep('cancelAssignment', 1, {}),
);

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
