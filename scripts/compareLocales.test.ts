import { expect, test } from 'vitest';
import { compareLocales } from './compareLocales';

test('accepts the same variables in any order and format', () => {
  const en = { rooms: { progress: '{{count}} of {{ total }}' } };
  const pt = { rooms: { progress: 'De {{total, number}}: {{count}}' } };
  expect(compareLocales({ en, pt })).toEqual([]);
});

test('reports a missing key, an empty text, a missing namespace and different variables', () => {
  const en = { rooms: { title: 'Rooms', empty: 'None', label: 'Room {{label}}' } };
  const pt = { rooms: { empty: '', label: 'Sala {{name}}' }, team: { title: 'Equipe' } };
  expect(compareLocales({ en, pt })).toEqual([
    'rooms.title is missing in pt',
    'rooms.empty is missing in pt',
    'rooms.label has the variables [label] in en and [name] in pt',
    'team.title is missing in en',
  ]);
});
