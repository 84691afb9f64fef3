import { expect, test } from 'vitest';
import {
  abbreviateCode,
  formatCountdown,
  formatDayAndTime,
  formatEventDate,
  formatRoomLabel,
  formatRoomLocation,
} from './format';
import { createI18n } from './index';

const { t } = createI18n('pt-BR');

test('formats an event date in both languages', () => {
  expect(formatEventDate('2027-03-14', 'pt-BR')).toBe('Domingo, 14 de março');
  expect(formatEventDate('2027-03-14', 'en')).toBe('Sunday, March 14');
});

test("decides what today is by the site's time zone", () => {
  const [instant, now] = ['2027-03-14T04:00:00.000Z', '2027-03-14T12:00:00.000Z'];
  expect(formatDayAndTime(t, instant, now, { utcOffsetMinutes: -180 })).toBe('hoje às 01:00');
  expect(formatDayAndTime(t, instant, now, { utcOffsetMinutes: -300 })).toBe(
    'em 13/03/2027 às 23:00',
  );
});

test('adds a noun only to labels that lack one', () => {
  expect(['204', 'Sala 3', 'Auditório'].map((label) => formatRoomLabel(t, label))).toEqual([
    'Sala 204',
    'Sala 3',
    'Auditório',
  ]);
  expect(formatRoomLocation(t, { building: 'B', floor: '2' })).toBe('Bloco B · 2º andar');
  expect(formatRoomLocation(t, { building: 'Prédio 2', floor: 'Térreo' })).toBe(
    'Prédio 2 · Térreo',
  );
  expect(formatRoomLocation(t, { building: '', floor: '' })).toBe('');
});

test('abbreviates a long code to one line and keeps its end', () => {
  expect(abbreviateCode('line 1\nline 2')).toBe('line 1 line 2');
  expect(abbreviateCode('https://example.com/candidates?registration=0042817')).toBe(
    'https://ex…ration=0042817',
  );
});

test('shows hours only in a countdown that has them', () => {
  expect([9, 900, 85_805].map(formatCountdown)).toEqual(['0:09', '15:00', '23:50:05']);
});
