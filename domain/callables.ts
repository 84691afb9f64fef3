import { z } from 'zod';
import { actionResultSchema } from './actions/results';
import { cpfSchema } from './cpf';
import { accessCodeSchema, emailSchema } from './credentials';
import { idSchema, isoInstantSchema, localeSchema } from './fields';
import { MAX_BATCH_SIZE, MAX_COMPLAINT_LENGTH, MIN_COMPLAINT_LENGTH } from './limits';
import { recordSetSchema } from './records';

export const FUNCTIONS_REGION = 'southamerica-east1';

export const COMPLAINT_CATEGORIES = [
  'payment',
  'working_conditions',
  'harassment',
  'staff_conduct',
  'fraud',
  'materials',
  'app',
  'other',
] as const;

export const staffIdentitySchema = z.object({ cpf: cpfSchema, email: emailSchema });
export type StaffIdentity = z.infer<typeof staffIdentitySchema>;

export const complaintSchema = z.object({
  category: z.enum(COMPLAINT_CATEGORIES, 'category_required'),
  text: z
    .string()
    .trim()
    .min(MIN_COMPLAINT_LENGTH, 'complaint_too_short')
    .max(MAX_COMPLAINT_LENGTH, 'complaint_too_long'),
  anonymous: z.boolean(),
});
export type ComplaintInput = z.infer<typeof complaintSchema>;

/** The request and response of every callable function, by function name. */
export const CALLABLE_SCHEMAS = {
  requestAccessCode: {
    request: staffIdentitySchema.extend({ locale: localeSchema.catch('pt-BR') }),
    response: z.object({ message: z.string(), retryAfterSeconds: z.number() }),
  },
  verifyAccessCode: {
    request: staffIdentitySchema.extend({ code: accessCodeSchema }),
    response: z.object({ token: z.string() }),
  },
  syncPasswordStatus: {
    request: z.unknown(),
    response: z.object({ hasPassword: z.boolean() }),
  },
  syncActions: {
    /** Each action is parsed separately with `actionSchema`, so a malformed one fails alone. */
    request: z.object({
      sentAt: isoInstantSchema,
      actions: z.array(z.unknown()).max(MAX_BATCH_SIZE),
    }),
    response: z.object({
      results: z.array(actionResultSchema),
      records: recordSetSchema,
      serverTime: isoInstantSchema,
    }),
  },
  sendComplaint: {
    request: complaintSchema.extend({ requestId: idSchema }),
    response: z.object({ reference: z.string() }),
  },
};

type CallableSchemas = typeof CALLABLE_SCHEMAS;
export type CallableName = keyof CallableSchemas;
export type CallableRequest<Name extends CallableName> = z.infer<CallableSchemas[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.infer<
  CallableSchemas[Name]['response']
>;

/** The `details` of an `HttpsError` thrown by a callable. */
export const callableErrorDetailsSchema = z.object({
  errorCode: z.enum([
    'invalid_request',
    'batch_too_large',
    'invalid_code',
    'code_locked',
    'unauthenticated',
    'not_staff',
  ]),
  retryAfterSeconds: z.number().nullish(),
});
export type CallableErrorDetails = z.infer<typeof callableErrorDetailsSchema>;
