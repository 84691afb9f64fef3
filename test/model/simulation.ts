import { noop } from 'es-toolkit';
import type { Action, ActionInput } from '../../domain/actions/schemas';
import type { ScopeData } from '../../domain/scopeData';
import {
  buildNextDraft,
  buildReceipt,
  buildReceiptRevert,
  buildScan,
  buildSubmission,
  buildWorkRevert,
  getMorningReport,
} from '../fakes/actionInputs';
import { advanceTime, createScenario } from '../fakes/scenario';
import type { Step } from './steps';

const SITE_SIZE = { roomCount: 1, supervisorCount: 1, proctorCount: 1, supportCount: 0 };
/** Shorter than the cache's flush delay, so that the next step can interrupt a flush. */
const STEP_DURATION_MS = 61;

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;
export type User = Simulation['users'][number];

/** A coordinator, a supervisor and a room supervisor who work on the same few records. */
export async function createSimulation() {
  const scenario = createScenario(SITE_SIZE, ['morning']);
  const users = [];
  for (const member of [scenario.coordinator, scenario.supervisor, scenario.roomSupervisor]) {
    users.push({
      member,
      phone: await scenario.createPhone(member),
      /** The actions for which the user saw a success. */
      acknowledged: [] as Action[],
      /** The length of `acknowledged` when the cache was last erased or evicted. */
      uncachedCount: 0,
    });
  }
  return { ...scenario, users };
}

function listScans({ room, proctor, roomSupervisor }: Simulation, user: User, data: ScopeData) {
  const checkIn = buildScan('recordCheckIn', user.member.assignment);
  if (user.member.role === 'room_supervisor') {
    const draft = buildNextDraft(data, room, room.capacity);
    const submission = buildSubmission(room, getMorningReport(data, room)?.codes.length ?? 0);
    return [draft, draft, checkIn, draft, draft, submission];
  }
  const workScans = [proctor, roomSupervisor].map(({ assignment }) =>
    buildScan(
      data.workLogs.get(assignment.id)?.startAt ? 'recordWorkEnd' : 'recordWorkStart',
      assignment,
    ),
  );
  return [...workScans, buildReceipt(room), ...workScans, checkIn];
}

function listReverts({ room }: Simulation, data: ScopeData): ActionInput[] {
  return [
    ...[...data.assignments.values()].flatMap((assignment) =>
      (data.workLogs.get(assignment.id)?.entries ?? []).map(({ actionId }) =>
        buildWorkRevert(assignment, actionId),
      ),
    ),
    ...[...data.envelopeReceipts.values()].flatMap(({ entries }) =>
      entries.map(({ actionId }) => buildReceiptRevert(room, actionId)),
    ),
  ];
}

/** Not awaited: a killed process never answers. */
function enqueueChoice(user: User, choice: number, listInputs: (data: ScopeData) => ActionInput[]) {
  void user.phone.store
    .enqueueActions((data) => {
      const inputs = listInputs(data);
      return inputs.filter((_input, index) => index === choice % inputs.length);
    })
    .then((result) => result.status === 'queued' && user.acknowledged.push(...result.actions));
}

function interruptWrite(user: User, step: Extract<Step, { kind: 'interruptWrite' }>) {
  const { storage } = user.phone.device;
  let writeCount = 0;
  storage.interceptor = ({ kind }, run) => {
    if (kind === 'read' || writeCount++ < step.skippedWriteCount) return run();
    storage.interceptor = null;
    if (step.effect === 'fail') {
      user.uncachedCount = Infinity;
      throw new Error('Injected storage failure');
    }
    if (step.effect === 'killAfter') run();
    return user.phone.kill();
  };
}

export async function runStep(simulation: Simulation, step: Step): Promise<void> {
  const user = simulation.users[step.phoneIndex]!;
  const { phone } = user;
  switch (step.kind) {
    case 'scan':
      enqueueChoice(user, step.choice, (data) => listScans(simulation, user, data));
      break;
    case 'undo':
      enqueueChoice(user, step.choice, (data) => listReverts(simulation, data));
      break;
    case 'failCalls':
      phone.device.callFaults.push(...step.faults);
      break;
    case 'interruptWrite':
      interruptWrite(user, step);
      break;
    case 'restart':
      phone.kill();
      break;
    case 'setNetwork':
      phone.setNetwork(step.mode);
      break;
    case 'delayListeners':
      phone.device.isQueryDelayed = ({ collection }) =>
        step.isDelayed && collection !== 'staffUsers';
      phone.services.database.deliverResults();
      break;
    case 'revokeToken':
      user.uncachedCount = Math.max(user.uncachedCount, user.acknowledged.length);
      phone.revokeToken();
      break;
    case 'jumpClock':
      phone.device.clockOffsetMs = step.offsetMs;
      break;
    case 'wait':
      await advanceTime(step.durationMs);
      break;
    case 'cancelAssignment':
      simulation.backend.writeDocument('assignments', simulation.proctor.assignment.id, {
        status: 'cancelled',
      });
  }
  await advanceTime(STEP_DURATION_MS);
}

/** Does what a user would: reopens a killed app, and signs in again where there is a network. */
export async function reopenApp({ phone, member }: User): Promise<void> {
  if (phone.isKilled) {
    void phone.restart();
    await advanceTime(0);
  }
  if (phone.state.session.status === 'signedOut' && phone.device.isReachable) {
    phone.signIn(member).catch(noop);
    await advanceTime(0);
  }
}

/** Ends every fault and waits. Nobody presses "Send now" or refreshes. */
export async function recover({ users }: Simulation): Promise<void> {
  for (const user of users) {
    const { device, services } = user.phone;
    device.storage.interceptor = null;
    device.callFaults = [];
    device.isQueryDelayed = () => false;
    services.database.deliverResults();
    user.phone.setNetwork('online');
    await reopenApp(user);
  }
  await advanceTime(90_000);
}
