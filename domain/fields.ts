import { z } from 'zod';

export const SHIFTS = ['morning', 'afternoon'] as const;
export const shiftSchema = z.enum(SHIFTS);
export type Shift = z.infer<typeof shiftSchema>;

export const roleSchema = z.enum([
  'coordinator',
  'supervisor',
  'room_supervisor',
  'proctor',
  'reader',
  'interpreter',
  'other',
]);
export type Role = z.infer<typeof roleSchema>;

export const LOCALES = ['pt-BR', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** One Firestore path segment. Excludes `/`, `.`, `..` and the reserved `__name__` form. */
export const idSchema = z
  .string()
  .max(400)
  .regex(/^(?!\.\.?$|__.*__$)[^/]+$/s);

/** An ISO 8601 string, normalized to UTC with milliseconds so that string order is time order. */
export const isoInstantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .refine((text) => /^[1-9]/.test(text), 'Year must be between 1000 and 9999');

const timestampSchema = z.custom<{ toDate(): Date }>(
  (value) =>
    typeof value === 'object' &&
    value !== null &&
    'toDate' in value &&
    typeof value.toDate === 'function',
);

/** An ISO 8601 string (wire, device storage) or a Firestore timestamp of either SDK. */
export const instantSchema = z.union([
  isoInstantSchema,
  timestampSchema.transform((timestamp) => timestamp.toDate().toISOString()),
]);

/** Accepts a missing value and yields `null`, which Firestore, callables and JSON all preserve. */
export function defaultToNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

/** A whole number typed in a form. Any other text becomes NaN, for the next schema to refuse. */
export const typedIntegerSchema = z
  .string()
  .trim()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : Number.NaN));
