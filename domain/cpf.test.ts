import { expect, test } from 'vitest';
import { cpfSchema, formatCpf, maskCpf } from './cpf';

test.each([
  ['529.982.247-25', '52998224725'],
  [' 529 982 247/25 ', '52998224725'],
  ['012.345.678-90', '01234567890'],
  ['529.982.247-24', undefined],
  ['529.982.247-15', undefined],
  ['111.111.111-11', undefined],
  ['000.000.000-00', undefined],
  ['5299822472', undefined],
  ['529982247250', undefined],
])('cpfSchema parses %j as %s', (text, expected) => {
  expect(cpfSchema.safeParse(text).data).toBe(expected);
});

test('formatCpf punctuates partial input with no trailing separator', () => {
  expect(['', '529', '5299', '529982247', '5299822472'].map(formatCpf)).toEqual([
    '',
    '529',
    '529.9',
    '529.982.247',
    '529.982.247-2',
  ]);
});

test('maskCpf hides five digits', () => {
  expect(maskCpf('52998224725')).toBe('***.982.247-**');
});
