import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../domain/documents';
import type { Shift } from '../../domain/fields';
import { countByWorkStatus } from '../../domain/team';
import { WORK_KINDS, type WorkKind } from '../../domain/workScan';
import { UnavailableScreen } from '../components/layout/UnavailableScreen';
import { WorkReader } from '../components/team/WorkReader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useAppState } from '../hooks/useAppStore';
import { useLoadedSite } from '../hooks/useSiteSelection';
import { useWorkScanner } from '../hooks/useWorkScanner';
import { joinParts } from '../i18n/format';
import type { ScreenProps } from './types';

function TeamReader({ site, shift }: { site: Site; shift: Shift }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<WorkKind>('start');
  const scanner = useWorkScanner({ site, shift, kind });
  const workLogs = useAppState((state) => state.data.workLogs);
  const members = useMemo(
    () => scanner.members.filter(({ assignment }) => assignment.shift === shift),
    [scanner.members, shift],
  );
  const { working, finished } = countByWorkStatus(members, workLogs);
  const progress = {
    value: kind === 'start' ? working + finished : finished,
    total: members.length,
  };

  return (
    <WorkReader
      continuous
      scanner={scanner}
      site={site}
      title={joinParts([t('team.title'), t(`common.shifts.${shift}`)])}
      subtitle={t(`team.progress.${kind}`, progress)}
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
