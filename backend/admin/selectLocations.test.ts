import { describe, expect, it } from 'vitest';
import { selectSingleRoom, selectSingleSite, selectSites } from './selectLocations';

describe('site selection', () => {
  const sites = [
    { id: 'a', school: 'Escola São José', city: 'Londrina' },
    { id: 'b', school: 'Escola São José', city: 'Manaus' },
    { id: 'c', school: 'Escola São José II', city: 'Manaus' },
  ];

  it.each([
    ['escola sao jose', ['a', 'b']],
    ['Escola São José, Manaus', ['b']],
    ['manaus', ['b', 'c']],
    ['c', ['c']],
  ])('selects by %s', (text, expectedIds) => {
    expect(selectSites(sites, text).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('lists the choices when no site or several match', () => {
    expect(() => selectSites(sites, '')).toThrow(/matches none of:\n {2}Escola São José/);
    expect(() => selectSingleSite(sites, 'Escola São José')).toThrow(
      'pass one of:\n  Escola São José, Londrina\n  Escola São José, Manaus',
    );
  });
});

describe('room selection', () => {
  const rooms = [
    { id: 'a', label: '12', building: 'A', floor: '' },
    { id: 'b', label: '12', building: 'Bloco B', floor: '1º' },
    { id: 'c', label: '012A', building: '', floor: '' },
  ];

  it('selects by label, or by the full name that an ambiguous label lists', () => {
    expect(selectSingleRoom(rooms, '12a').id).toBe('c');
    expect(() => selectSingleRoom(rooms, '12')).toThrow('Sala 12, Bloco B, Andar 1º');
    expect(selectSingleRoom(rooms, 'Sala 12, Bloco B, Andar 1º').id).toBe('b');
    expect(() => selectSingleRoom(rooms, '1')).toThrow('--room "1" matches none');
  });
});
