import type { TFunction } from 'i18next';
import type { Assignment, Site } from '../../domain/documents';
import type { WorkEntry } from '../../domain/records';
import type { BadgeMatch } from '../../domain/workScan';
import { formatAuthorship, formatStaffName, formatWorkEntry, joinParts } from '../i18n/format';
import type { ScanFeedback } from './useScanFeedback';

export function describeRecordedEntry(
  t: TFunction,
  assignment: Assignment,
  entry: WorkEntry,
  site: Site,
): ScanFeedback {
  return {
    tone: 'success',
    title: formatStaffName(t, assignment),
    detail: joinParts([formatWorkEntry(t, entry, site), t(`common.shifts.${assignment.shift}`)]),
  };
}

export function describeRepeatedEntry(
  t: TFunction,
  assignment: Assignment,
  entry: WorkEntry,
  site: Site,
): ScanFeedback {
  return {
    tone: 'warning',
    title: t(`team.scan.repeated.${entry.kind}`),
    detail: joinParts([formatStaffName(t, assignment), formatAuthorship(t, entry, site)]),
  };
}

export function describeMissingStart(t: TFunction, assignment: Assignment): ScanFeedback {
  return {
    tone: 'error',
    title: t('team.scan.noStart.title'),
    detail: t('team.scan.noStart.detail', { name: formatStaffName(t, assignment) }),
  };
}

export function describeMismatch(
  t: TFunction,
  match: Exclude<BadgeMatch, { type: 'match' }>,
): ScanFeedback {
  const refusal = { tone: 'error', title: t(`team.scan.${match.type}.title`) } as const;
  if (!('assignment' in match)) return { ...refusal, detail: t(`team.scan.${match.type}.detail`) };
  const name = formatStaffName(t, match.assignment);
  return { ...refusal, detail: t(`team.scan.badgeHolder.${match.assignment.shift}`, { name }) };
}
