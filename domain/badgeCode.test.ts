import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generateBadgeCode, hasStaffBadgePrefix, resolveTypedBadgeCode } from './badgeCode';

test('a generated code has no look-alike characters and is recognized however it is typed', () => {
  fc.assert(
    fc.property(
      fc.infiniteStream(fc.nat()),
      fc.constantFrom('', ' ', ' – '),
      (integers, separator) => {
        const code = generateBadgeCode((limit) => integers.next().value % limit);
        const typedText = code.toLowerCase().replaceAll('-', separator);
        expect(code).toMatch(/^SNT(-[^0OQD1IL2Z5S6G8BUV-]{4}){2}$/);
        expect(hasStaffBadgePrefix(typedText)).toBe(true);
        expect(resolveTypedBadgeCode(typedText, ['other', code, code])).toBe(code);
      },
    ),
    { seed: 1 },
  );
});

test('a candidate code that only starts with the same letters is not a staff badge', () => {
  expect(['SNT2027001', '0042817'].map(hasStaffBadgePrefix)).toEqual([false, false]);
});

test('typed text that matches no code, or two, is only trimmed', () => {
  expect(resolveTypedBadgeCode(' ab 1 ', ['CD-1'])).toBe('ab 1');
  expect(resolveTypedBadgeCode('AB-12', ['AB-12', 'AB1-2'])).toBe('AB-12');
  expect(resolveTypedBadgeCode('ab12', ['AB-12', 'AB1-2'])).toBe('ab12');
});
