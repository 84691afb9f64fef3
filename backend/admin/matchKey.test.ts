import { expect, it } from 'vitest';
import { isSameName } from './matchKey';

it.each([
  ['E. M. Encontro das Águas', 'em encontro das aguas'],
  ['1º', '1°'],
  ['07', '7'],
  ['B-012', 'b 12'],
  ['Ledor(a)', 'LEDORA'],
])('matches %s with %s', (left, right) => {
  expect(isSameName(left, right)).toBe(true);
});

it.each([
  ['1.11', '11.1'],
  ['101', '11'],
  ['10', '1'],
  ['12A', '12B'],
])('distinguishes %s from %s', (left, right) => {
  expect(isSameName(left, right)).toBe(false);
});
