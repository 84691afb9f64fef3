import { expect, test } from 'vitest';
import { buildSearchKey, createSearchMatcher } from './search';

test.each([
  ['Ana Conceição', 'conceicao ana', true],
  ['Ana Conceição', '  CEIÇ  ', true],
  ['Ana Conceição', 'ana souza', false],
  ["Davi D'Ávila", 'davila', true],
  ['Davi D’Ávila', "d'avila", true],
  ["Davi D'Ávila", 'avila', true],
  ['Ana-Maria Sá', 'maria ana sa', true],
  ['Ana', '529.982.247-25', true],
  ['Ana', '982247', true],
  ['Ana', 'ana 982', true],
  ['Ana', '247.982', false],
  ['Ana', '', true],
])('%s matches %j: %s', (name, query, expected) => {
  expect(createSearchMatcher(query)(buildSearchKey(name, '52998224725'))).toBe(expected);
});
