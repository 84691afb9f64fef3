import { z } from 'zod';
import { defaultToNull, idSchema, instantSchema, roleSchema, shiftSchema } from './fields';

export const DEFAULT_UTC_OFFSET_MINUTES = -180;

/** The Firestore console stores a typed `204` as a number unless told otherwise. */
const labelSchema = z.union([z.string(), z.number().transform(String)]);
const optionalLabelSchema = labelSchema.nullish().transform((label) => label ?? '');
const countSchema = z.int().nonnegative();
const optionalIdSchema = defaultToNull(z.union([idSchema, z.literal('').transform(() => null)]));

export const staffUserSchema = z.object({
  id: idSchema,
  authId: idSchema,
  name: z.string().min(1),
  cpf: z.string().regex(/^\d{11}$/),
  email: z.string().trim().toLowerCase(),
  hasPassword: z.boolean().default(false),
  active: z.boolean(),
});
export type StaffUser = z.infer<typeof staffUserSchema>;

export const eventSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  date: z.iso.date(),
  shifts: z.array(shiftSchema),
  shiftEndsAt: defaultToNull(z.partialRecord(shiftSchema, instantSchema.nullable())),
});
export type ExamEvent = z.infer<typeof eventSchema>;

export const siteSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  city: z.string(),
  school: z.string(),
  address: optionalLabelSchema,
  utcOffsetMinutes: z
    .int()
    .min(-720)
    .max(840)
    .nullish()
    .transform((minutes) => minutes ?? DEFAULT_UTC_OFFSET_MINUTES),
});
export type Site = z.infer<typeof siteSchema>;

export const roomSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  building: optionalLabelSchema,
  floor: optionalLabelSchema,
  label: labelSchema,
  capacity: countSchema,
  expectedCandidates: countSchema,
  expectedCandidatesByShift: defaultToNull(z.partialRecord(shiftSchema, countSchema.nullable())),
});
export type Room = z.infer<typeof roomSchema>;

export const assignmentSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  staffId: idSchema,
  siteId: idSchema,
  roomId: optionalIdSchema,
  shift: shiftSchema,
  role: roleSchema,
  roleLabel: defaultToNull(z.string()),
  arrivalTime: instantSchema,
  supervisorId: optionalIdSchema,
  status: z.enum(['invited', 'confirmed', 'cancelled']),
  badgeCode: z.string().trim().min(1),
  staffName: defaultToNull(z.string()),
  staffCpf: defaultToNull(z.string()),
  supervisorName: defaultToNull(z.string()),
});
export type Assignment = z.infer<typeof assignmentSchema>;

const shiftScopeSchema = z.object({
  roles: z.array(roleSchema),
  /** Rooms where the user is the room supervisor. */
  ownRoomIds: z.array(idSchema),
  /** Rooms that the user oversees as a supervisor: those of their team, and their own. */
  teamRoomIds: z.array(idSchema),
  expiresAt: instantSchema,
});
export type ShiftScope = z.infer<typeof shiftScopeSchema>;

export const staffGrantSchema = z.object({
  staffId: idSchema,
  eventIds: z.array(idSchema),
  sites: z.record(idSchema, z.partialRecord(shiftSchema, shiftScopeSchema)),
});
export type StaffGrant = z.infer<typeof staffGrantSchema>;
