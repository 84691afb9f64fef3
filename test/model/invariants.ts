import assert from 'node:assert/strict';
import { uniq } from 'es-toolkit';
import type { Action, ActionType } from '../../domain/actions/schemas';
import { canReadRecord } from '../../domain/permissions';
import { RECORD_COLLECTIONS } from '../../domain/records';
import type { ScopeData } from '../../domain/scopeData';
import { getMorningReport } from '../fakes/actionInputs';
import type { Simulation, User } from './simulation';

function listEntries(data: ScopeData) {
  return RECORD_COLLECTIONS.flatMap((name) => [...data[name].values()]).flatMap(({ entries }) => [
    ...entries,
  ]);
}

function listLogEntries({ backend }: Simulation, { member }: User) {
  return [...backend.actionLog.values()].filter(({ staffId }) => staffId === member.id);
}

/** Holds after every step: an action that has left the queue is on screen, or visibly rejected. */
export function assertDequeuedActionsVisible({ room }: Simulation, user: User) {
  const { data, session, pendingActions, settledActions } = user.phone.state;
  if (session.status !== 'signedIn' || user.phone.isKilled) return;
  const visibleIds = new Set([
    ...pendingActions.map(({ id }) => id),
    ...settledActions.filter(({ status }) => status !== 'applied').map(({ id }) => id),
    ...listEntries(data).flatMap(({ actionId, revert }) => [actionId, revert?.actionId]),
  ]);
  for (const action of user.acknowledged.slice(user.uncachedCount)) {
    const isVisibleDraft =
      action.type === 'saveAbsenceDraft' &&
      (getMorningReport(data, room)?.codes.length ?? 0) >= action.payload.codes.length;
    assert.ok(
      isVisibleDraft || visibleIds.has(action.id),
      `${action.id} disappeared from its phone`,
    );
  }
}

function assertNoneLost(simulation: Simulation, user: User) {
  const log = listLogEntries(simulation, user);
  const { pendingActions, settledActions, quarantinedCount } = user.phone.state;
  assert.deepEqual(
    { pendingActions, quarantinedCount },
    { pendingActions: [], quarantinedCount: 0 },
  );
  for (const action of user.acknowledged) {
    const entry = log.find(({ id }) => id === action.id);
    const isReplacedDraft =
      action.type === 'saveAbsenceDraft' &&
      log.some((later) => later.action.type === action.type && later.id > action.id);
    if (isReplacedDraft) continue;
    assert.deepEqual(entry?.action, action, `${action.id} did not reach the server unchanged`);
    if (entry.status === 'rejected') {
      const settled = settledActions.find(({ id }) => id === action.id);
      assert.ok(settled?.requiresAttention, `The rejection of ${action.id} is not visible`);
    }
  }
}

function assertAppliedOnceInOrder(simulation: Simulation, user: User) {
  const log = listLogEntries(simulation, user);
  // A draft that was replaced while in flight may arrive late, but then it must have no effect.
  const ids = log
    .filter(({ action, status }) => action.type !== 'saveAbsenceDraft' || status !== 'superseded')
    .map(({ id }) => id);
  assert.deepEqual(ids, [...ids].sort(), 'Actions were applied out of order');
  const scans = log.map(({ action }) => JSON.stringify({ ...action, id: null }));
  assert.deepEqual(scans, uniq(scans), 'A scan was applied under two ids');
  const settledIds = user.phone.state.settledActions.map(({ id }) => id);
  assert.deepEqual(settledIds, uniq(settledIds), 'An action was settled twice');
}

function assertConverged({ backend }: Simulation, { phone, member }: User) {
  const server = backend.getData();
  const grant = server.staffGrants.get(member.authId)!;
  for (const name of ['assignments', ...RECORD_COLLECTIONS] as const) {
    const expected = [...server[name].values()]
      .filter((document) => canReadRecord(grant, document, new Date().toISOString()))
      .filter((document) => !('badgeCode' in document) || document.status === 'confirmed');
    assert.deepEqual(phone.state.data[name], new Map(expected.map((item) => [item.id, item])));
  }
}

/** Derives the expected times from the action log alone, without the domain's entry functions. */
function assertEarliestEffective({ backend }: Simulation) {
  const accepted = [...backend.actionLog.values()]
    .filter(({ status }) => status !== 'rejected')
    .map(({ action }) => action);
  const revertedIds = accepted.map(({ payload }) => 'actionId' in payload && payload.actionId);
  const listTimes = (types: ActionType[], isTarget = (_action: Action) => true) =>
    accepted
      .filter((action) => types.includes(action.type) && !revertedIds.includes(action.id))
      .filter(isTarget)
      .map(({ createdAt }) => createdAt)
      .sort();

  const data = backend.getData();
  for (const { id } of data.assignments.values()) {
    const isTarget = ({ payload }: Action) =>
      'assignmentId' in payload && payload.assignmentId === id;
    const [startAt = null] = listTimes(['recordWorkStart'], isTarget);
    const endAt = listTimes(['recordWorkEnd'], isTarget).find((at) => startAt && at > startAt);
    const [checkInAt = null] = listTimes(['recordCheckIn', 'recordWorkStart'], isTarget);
    const workLog = data.workLogs.get(id);
    assert.equal(workLog?.startAt ?? null, startAt);
    assert.equal(workLog?.endAt ?? null, endAt ?? null);
    assert.equal(data.checkIns.get(id)?.at ?? null, checkInAt);
    assert.ok(!workLog?.endAt || workLog.endAt > workLog.startAt!, 'An end is not after its start');
  }
  const [receipt] = data.envelopeReceipts.values();
  const [report] = data.absenceReports.values();
  assert.equal(receipt?.at ?? undefined, listTimes(['recordEnvelopeReceipt'])[0]);
  assert.equal(report?.submittedAt ?? undefined, listTimes(['submitAbsenceReport'])[0]);
}

/** Holds once every phone is signed in and online again. */
export function assertFinalInvariants(simulation: Simulation) {
  for (const user of simulation.users) {
    assert.equal(user.phone.state.session.status, 'signedIn');
    assertNoneLost(simulation, user);
    assertAppliedOnceInOrder(simulation, user);
    assertConverged(simulation, user);
  }
  assertEarliestEffective(simulation);
}
