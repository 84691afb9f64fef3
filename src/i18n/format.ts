import { secondsInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Assignment, Room } from '../../domain/documents';
import type { Locale } from '../../domain/fields';
import type { WorkEntry } from '../../domain/records';
import { formatSiteTime, getSiteDate } from '../../domain/siteTime';

const DATE_FORMATS = {
  'pt-BR': { locale: ptBR, pattern: "EEEE, d 'de' MMMM" },
  en: { locale: enUS, pattern: 'EEEE, MMMM d' },
};
const MAX_DISPLAYED_CODE_LENGTH = 28;

type TimeZone = { utcOffsetMinutes: number };

export function joinParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatEventDate(date: string, localeName: Locale): string {
  const { locale, pattern } = DATE_FORMATS[localeName];
  const text = format(parseISO(date), pattern, { locale });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "today at 06:12", or with the date when `instant` is not on the day of `now`. */
export function formatDayAndTime(
  t: TFunction,
  instant: string,
  now: string,
  { utcOffsetMinutes }: TimeZone,
): string {
  const time = formatSiteTime(instant, utcOffsetMinutes);
  if (getSiteDate(instant, utcOffsetMinutes) === getSiteDate(now, utcOffsetMinutes)) {
    return t('common.todayAt', { time });
  }
  return t('common.dateAt', {
    date: formatSiteTime(instant, utcOffsetMinutes, 'dd/MM/yyyy'),
    time,
  });
}

export function formatCountdown(totalSeconds: number): string {
  const pattern = totalSeconds >= secondsInHour ? 'H:mm:ss' : 'm:ss';
  return formatSiteTime(new Date(totalSeconds * 1000).toISOString(), 0, pattern);
}

/** "204" and "B-12" need their noun; "Auditório" and "Sala 3" already have one. */
export function formatRoomLabel(t: TFunction, label: string): string {
  return /\p{L}{4}/u.test(label) ? label : t('common.roomNamed', { label });
}

export function formatRoomLocation(t: TFunction, { building, floor }: Room): string {
  const hasBuildingNoun = /^(bloco|pr[eé]dio|pavilh[aã]o|anexo)/i.test(building);
  const floorNumber = /^(\d+)[º°]?$/.exec(floor)?.[1];
  return joinParts([
    building && (hasBuildingNoun ? building : t('common.buildingNamed', { label: building })),
    floorNumber ? t('common.floorNamed', { label: floorNumber }) : floor,
  ]);
}

export function formatRole(t: TFunction, { role, roleLabel }: Assignment): string {
  return (role === 'other' && roleLabel) || t(`common.roles.${role}`);
}

/** `staffName` is missing for a moment after the back office creates an assignment. */
export function formatStaffName(t: TFunction, { staffName }: Assignment): string {
  return staffName ?? t('common.unnamedStaff');
}

export function formatAuthorship(
  t: TFunction,
  { at, authorName }: { at: string; authorName: string },
  { utcOffsetMinutes }: TimeZone,
): string {
  return t('common.recordedBy', { time: formatSiteTime(at, utcOffsetMinutes), name: authorName });
}

export function formatWorkEntry(
  t: TFunction,
  entry: WorkEntry,
  { utcOffsetMinutes }: TimeZone,
): string {
  return t(`team.entryAt.${entry.kind}`, { time: formatSiteTime(entry.at, utcOffsetMinutes) });
}

/** Shortens a code to one line. Both ends are kept, since URLs tend to differ only at the end. */
export function abbreviateCode(code: string): string {
  const characters = [...code.replace(/\s+/g, ' ')];
  if (characters.length <= MAX_DISPLAYED_CODE_LENGTH) return characters.join('');
  return `${characters.slice(0, 10).join('')}…${characters.slice(-14).join('')}`;
}

/** Translates a form error, whose message is a key of the `validation` namespace. */
export function formatValidationError(t: TFunction, error: { message?: string } | undefined) {
  return error && t(`validation.${error.message}`, { defaultValue: t('validation.invalid') });
}
