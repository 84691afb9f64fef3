import type { Dataset } from '../../dev/data/generateSite';
import { applyActions } from '../../domain/actions/applyAction';
import type { ActionResult } from '../../domain/actions/results';
import { actionSchema, type Action } from '../../domain/actions/schemas';
import { CALLABLE_SCHEMAS } from '../../domain/callables';
import { staffUserSchema, type StaffGrant, type StaffUser } from '../../domain/documents';
import { buildStaffGrant } from '../../domain/grant';
import { canReadRecord } from '../../domain/permissions';
import { getRoomRecordId, RECORD_COLLECTIONS } from '../../domain/records';
import { createScopeData } from '../../domain/scopeData';
import { ServiceError } from '../../domain/serviceError';
import { buildCheckIn, buildWorkLog } from '../../domain/staffRecords';
import type { DatabaseQuery } from '../../src/lib/queries';
import type { RawDocument } from '../../src/lib/services';
import { createEmitter } from './emitter';

type Collection = DatabaseQuery['collection'];

export type FakeBackend = ReturnType<typeof createFakeBackend>;

/** The database, its derived data and `syncActions` in memory, on the real business rules. */
export function createFakeBackend({ staff, ...dataset }: Dataset) {
  const changes = createEmitter();
  const assignments = staff.flatMap(({ name, cpf, ...member }) =>
    member.assignments.map((assignment) => ({
      ...assignment,
      staffName: name,
      staffCpf: cpf,
      supervisorName: staff.find(({ id }) => id === assignment.supervisorId)?.name ?? null,
    })),
  );
  let data = {
    ...createScopeData({ ...dataset, assignments }),
    staffUsers: new Map(staff.map((member) => [member.id, staffUserSchema.parse(member)])),
    staffGrants: new Map<string, StaffGrant & { id: string }>(),
  };
  /** In order of first receipt. */
  const actionLog = new Map<string, ActionResult & { action: Action; staffId: string }>();

  const getCollection = (name: Collection) => data[name] as Map<string, RawDocument>;
  const buildGrant = (staffId: string) => buildStaffGrant(staffId, [...data.assignments.values()]);

  function deriveGrants() {
    for (const { id, authId } of data.staffUsers.values()) {
      data.staffGrants.set(authId, { ...buildGrant(id), id: authId });
    }
  }

  function deriveRecordScopes(id: string) {
    const assignment = data.assignments.get(id)!;
    const checkIn = data.checkIns.get(id);
    const workLog = data.workLogs.get(id);
    if (checkIn) {
      getCollection('checkIns').set(
        id,
        buildCheckIn(assignment, checkIn.entries, checkIn.version + 1),
      );
    }
    if (workLog) {
      getCollection('workLogs').set(
        id,
        buildWorkLog(assignment, workLog.entries, workLog.version + 1),
      );
    }
  }

  function syncActions(staffUser: StaffUser | undefined, request: unknown) {
    if (!staffUser?.active) throw new ServiceError('not_staff');
    const { sentAt, ...input } = CALLABLE_SCHEMAS.syncActions.request.parse(request);
    const actions = input.actions.map((action) => actionSchema.parse(action));
    const now = new Date().toISOString();
    const grant = buildGrant(staffUser.id);
    const getLogKey = ({ id }: Action) => `${staffUser.id}_${id}`;

    const newActions = actions.filter((action) => !actionLog.has(getLogKey(action)));
    const outcome = applyActions(newActions, data, {
      grant,
      now,
      authorName: staffUser.name,
      ownBadgeCodes: [],
      clockSkewMs: Date.now() - Date.parse(sentAt),
    });
    data = { ...data, ...outcome.data };
    newActions.forEach((action, index) =>
      actionLog.set(getLogKey(action), {
        ...outcome.results[index]!,
        action,
        staffId: staffUser.id,
      }),
    );
    if (newActions.length > 0) changes.emit();

    const recordIds = new Set(
      actions.map(({ payload }) =>
        'roomId' in payload ? getRoomRecordId(payload) : payload.assignmentId,
      ),
    );
    const records = RECORD_COLLECTIONS.map((name) => [
      name,
      [...recordIds]
        .flatMap((id) => data[name].get(id) ?? [])
        .filter((record) => canReadRecord(grant, record, now)),
    ]);
    return CALLABLE_SCHEMAS.syncActions.response.parse({
      results: actions.map((action) => actionLog.get(getLogKey(action))),
      records: Object.fromEntries(records),
      serverTime: now,
    });
  }

  deriveGrants();
  return {
    actionLog,
    syncActions,
    subscribe: changes.subscribe,
    getData: () => data,

    runQuery: ({ collection, filters }: DatabaseQuery) =>
      [...getCollection(collection).values()].filter((document) =>
        Object.entries(filters).every(([field, value]) =>
          Array.isArray(value) ? value.includes(document[field]) : value === document[field],
        ),
      ),

    /** Merges `fields` into a document as the back office would. Null deletes the document. */
    writeDocument(collection: Collection, id: string, fields: object | null) {
      const documents = getCollection(collection);
      if (fields) documents.set(id, { ...documents.get(id), ...fields, id });
      else documents.delete(id);
      if (collection === 'assignments') {
        deriveGrants();
        if (fields) deriveRecordScopes(id);
      }
      changes.emit();
    },
  };
}
