import { expect, test } from 'vitest';
import { emailSchema, newPasswordSchema } from './credentials';

test('emailSchema ignores case and outer spaces', () => {
  expect(emailSchema.parse('  Ana.Silva@Example.COM ')).toBe('ana.silva@example.com');
});

test.each([
  ['abcdefg1', 'abcdefg1', undefined],
  ['çãéíóúâ1', 'çãéíóúâ1', undefined],
  ['abcdef1', 'abcdef1', 'password_weak'],
  ['abcdefgh', 'abcdefgh', 'password_weak'],
  ['12345678', '12345678', 'password_weak'],
  ['abcdefg1', 'abcdefg2', 'password_mismatch'],
])('the password %s confirmed as %s gives the error %s', (password, confirmation, expected) => {
  expect(newPasswordSchema.safeParse({ password, confirmation }).error?.issues[0].message).toBe(
    expected,
  );
});
