import { z } from 'zod';
import { actionErrorCodeSchema, actionResultSchema } from '../../domain/actions/results';
import { actionSchema } from '../../domain/actions/schemas';
import { staffIdentitySchema } from '../../domain/callables';
import { staffGrantSchema, staffUserSchema } from '../../domain/documents';
import { localeSchema, shiftSchema } from '../../domain/fields';
import { recordSetSchema } from '../../domain/records';
import { SCOPE_SCHEMAS } from '../../domain/scopeData';
import type { EncryptedStorage } from '../lib/services';

// Every later release must parse what these schemas describe. See docs/offline.md.

export const DEVICE_NAMESPACE = 'device';
export const QUEUE_PREFIX = 'queue/';
export const SETTLED_PREFIX = 'settled/';
export const DISMISSED_QUARANTINE_KEY = 'dismissedQuarantine';
export const CACHE_PREFIX = 'cache/';

export function getUserNamespace(authId: string): string {
  return `user-${authId}`;
}

export const DEVICE_ENTRY_SCHEMAS = {
  locale: localeSchema,
  staffUser: staffUserSchema,
  codeRequest: staffIdentitySchema.extend({
    resendAt: z.number(),
    lockedUntil: z.number().nullable(),
  }),
};

const pendingFieldsSchema = z.object({
  attempts: z.int(),
  subject: z.object({
    label: z.string(),
    siteId: z.string(),
    shift: shiftSchema,
    utcOffsetMinutes: z.int(),
  }),
});

export const pendingActionSchema = actionSchema.and(pendingFieldsSchema);

export const settledActionSchema = actionSchema.and(
  pendingFieldsSchema.extend({
    status: actionResultSchema.shape.status,
    errorCode: actionErrorCodeSchema.nullable(),
    effective: z.object({ at: z.string(), authorName: z.string() }).nullable(),
    requiresAttention: z.boolean(),
  }),
);

export const dismissedQuarantineSchema = z.array(z.string());

export const partitionSchema = recordSetSchema
  .extend({
    events: z.array(SCOPE_SCHEMAS.events),
    sites: z.array(SCOPE_SCHEMAS.sites),
    rooms: z.array(SCOPE_SCHEMAS.rooms),
    assignments: z.array(SCOPE_SCHEMAS.assignments),
  })
  .partial();
export const SCOPE_COLLECTIONS = partitionSchema.keyof().options;

export const manifestSchema = z.object({
  /** The partitions that must be readable for `metadata` to hold. */
  partitionKeys: z.array(z.string()),
  metadata: z.object({
    grant: staffGrantSchema.nullable(),
    /** The queries whose complete result is in the cache. */
    cachedQueryKeys: z.array(z.string()),
    hasOwnAssignments: z.boolean(),
    loadedSiteIds: z.array(z.string()),
    updatedAt: z.string().nullable(),
  }),
});
export type CacheMetadata = z.infer<typeof manifestSchema>['metadata'];

/** Resolves with undefined for an entry that is missing, unreadable or fails `schema`. */
export async function readEntry<Value>(
  storage: EncryptedStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  return schema.safeParse(await storage.read(key).catch(() => undefined)).data;
}
