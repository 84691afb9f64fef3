import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../domain/documents';
import type { Shift } from '../../domain/fields';
import type { TeamMember } from '../../domain/team';
import { WORK_KINDS, type WorkKind } from '../../domain/workScan';
import { UnavailableScreen } from '../components/layout/UnavailableScreen';
import { WorkReader } from '../components/team/WorkReader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useLoadedSite } from '../hooks/useSiteSelection';
import { useWorkCounts } from '../hooks/useTeamMembers';
import { useWorkScanner } from '../hooks/useWorkScanner';
import { joinParts } from '../i18n/format';
import type { ScreenProps } from './types';

/** A component of its own, so that a changed record does not render the whole reader. */
function ScanProgress({ members, kind }: { members: readonly TeamMember[]; kind: WorkKind }) {
  const { t } = useTranslation();
  const { working, finished } = useWorkCounts(members);
  const value = kind === 'start' ? working + finished : finished;
  return t(`team.progress.${kind}`, { value, total: members.length });
}

function TeamReader({ site, shift }: { site: Site; shift: Shift }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<WorkKind>('start');
  const scanner = useWorkScanner({ site, shift, kind });
  const members = useMemo(
    () => scanner.members.filter(({ assignment }) => assignment.shift === shift),
    [scanner.members, shift],
  );

  return (
    <WorkReader
      continuous
      scanner={scanner}
      site={site}
      title={joinParts([t('team.title'), t(`common.shifts.${shift}`)])}
      subtitle={<ScanProgress members={members} kind={kind} />}
      instruction={t(`team.continuousInstruction.${kind}`)}
      header={
        <SegmentedControl
          onDark
          label={t('team.mode')}
          options={WORK_KINDS.map((value) => ({ value, label: t(`team.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => {
            setKind(value);
            scanner.feedback.clearFeedback();
          }}
        />
      }
    />
  );
}

export function TeamReaderScreen({ route: { params } }: ScreenProps<'TeamReader'>) {
  const { t } = useTranslation();
  const site = useLoadedSite(params.siteId);
  return site ? (
    <TeamReader site={site} shift={params.shift} />
  ) : (
    <UnavailableScreen title={t('team.title')} />
  );
}
