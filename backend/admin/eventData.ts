import { finished } from 'node:stream/promises';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import {
  assignmentSchema,
  eventSchema,
  roomSchema,
  siteSchema,
  staffUserSchema,
  type Assignment,
  type ExamEvent,
  type Room,
  type Site,
  type StaffUser,
} from '../../domain/documents';
import { parseSnapshot } from '../firestore/parseSnapshot';
import { findDocumentsByField, readDocumentsById } from '../firestore/readDocuments';
import type { CommandContext } from './commandContext';
import { InputError } from './inputError';

/** The back office's documents of one event, by id. */
export type EventData = {
  event: ExamEvent;
  sites: Map<string, Site>;
  rooms: Map<string, Room>;
  assignments: Map<string, Assignment>;
  staffUsers: Map<string, StaffUser>;
};

/** Returns, by id, the well-formed documents of a collection whose `field` is one of `values`. */
export function findDocuments<Schema extends z.ZodType>(
  { database, onMalformed }: CommandContext,
  collectionName: string,
  schema: Schema,
  field: string,
  values: Iterable<string>,
): Promise<Map<string, z.output<Schema>>> {
  return findDocumentsByField(
    database.collection(collectionName),
    [field],
    new Set(values),
    (snapshot) => parseSnapshot(schema, snapshot, onMalformed),
  );
}

/** Streams an event's documents, since their snapshots together outweigh the parsed values. */
export async function findDocumentsByEvent<Schema extends z.ZodType>(
  { database, onMalformed }: CommandContext,
  collectionName: string,
  schema: Schema,
  eventId: string,
): Promise<Map<string, z.output<Schema>>> {
  const documents = new Map<string, z.output<Schema>>();
  const snapshots = database.collection(collectionName).where('eventId', '==', eventId).stream();
  snapshots.on('data', (snapshot: QueryDocumentSnapshot) => {
    const document = parseSnapshot(schema, snapshot, onMalformed);
    if (document !== undefined) documents.set(snapshot.id, document);
  });
  await finished(snapshots);
  return documents;
}

export async function findEvent({ database, onMalformed }: CommandContext, eventId: string) {
  return parseSnapshot(
    eventSchema,
    await database.collection('events').doc(eventId).get(),
    onMalformed,
  );
}

export async function requireEvent(context: CommandContext, eventId: string): Promise<ExamEvent> {
  const event = await findEvent(context, eventId);
  if (!event) throw new InputError(`--event ${eventId}: events/${eventId} is missing or malformed`);
  return event;
}

export async function loadLocations(context: CommandContext, eventId: string) {
  const sites = await findDocumentsByEvent(context, 'sites', siteSchema, eventId);
  const rooms = await findDocuments(context, 'rooms', roomSchema, 'siteId', sites.keys());
  return { sites, rooms };
}

export async function loadStaffUsers(
  { database, onMalformed }: CommandContext,
  staffIds: string[],
) {
  const collection = database.collection('staffUsers');
  const users = await readDocumentsById(collection, staffUserSchema, staffIds, onMalformed);
  return new Map(users.map((user) => [user.id, user]));
}

/** Loads an event's sites, rooms and assignments, and the staff users who hold the assignments. */
export async function loadEventDocuments(
  context: CommandContext,
  eventId: string,
): Promise<Omit<EventData, 'event'>> {
  const [locations, assignments] = await Promise.all([
    loadLocations(context, eventId),
    findDocumentsByEvent(context, 'assignments', assignmentSchema, eventId),
  ]);
  const staffIds = Array.from(assignments.values(), ({ staffId }) => staffId);
  return { ...locations, assignments, staffUsers: await loadStaffUsers(context, staffIds) };
}
