import { z } from 'zod';
import { ACCESS_CODE_LENGTH } from './limits';

// Schema messages are keys of the `validation` namespace in src/i18n/locales.

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'email_invalid')
  .pipe(z.email('email_invalid'));

export const accessCodeSchema = z
  .string()
  .length(ACCESS_CODE_LENGTH, 'code_incomplete')
  .regex(/^\d+$/, 'code_incomplete');

export const PASSWORD_RULES = [
  { name: 'length', pattern: /^.{8,}$/su },
  { name: 'letter', pattern: /\p{L}/u },
  { name: 'digit', pattern: /\d/ },
] as const;

const passwordSchema = z
  .string()
  .refine((text) => PASSWORD_RULES.every(({ pattern }) => pattern.test(text)), 'password_weak');

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'password_required'),
});

export const newPasswordSchema = z
  .object({ password: passwordSchema, confirmation: z.string() })
  .refine(({ password, confirmation }) => password === confirmation, {
    message: 'password_mismatch',
    path: ['confirmation'],
  });
