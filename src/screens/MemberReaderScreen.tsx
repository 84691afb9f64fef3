import { useTranslation } from 'react-i18next';
import type { Assignment, Site } from '../../domain/documents';
import type { WorkKind } from '../../domain/workScan';
import { UnavailableScreen } from '../components/layout/UnavailableScreen';
import { WorkReader } from '../components/team/WorkReader';
import { useTeamAssignment } from '../hooks/useTeamMembers';
import { useWorkScanner } from '../hooks/useWorkScanner';
import { formatStaffName, joinParts } from '../i18n/format';
import type { ScreenProps } from './types';

type Props = { assignment: Assignment; site: Site; kind: WorkKind };

function MemberReader({ assignment, site, kind }: Props) {
  const { t } = useTranslation();
  const { id: assignmentId, shift } = assignment;
  const scanner = useWorkScanner({ site, shift, kind, assignmentId });
  return (
    <WorkReader
      scanner={scanner}
      site={site}
      title={formatStaffName(t, assignment)}
      subtitle={joinParts([t(`team.record.${kind}`), t(`common.shifts.${shift}`)])}
      instruction={t('team.memberInstruction')}
      isComplete={scanner.recentScans.length > 0}
    />
  );
}

export function MemberReaderScreen({ route: { params } }: ScreenProps<'MemberReader'>) {
  const { t } = useTranslation();
  const member = useTeamAssignment(params.assignmentId);
  return member ? (
    <MemberReader {...member} kind={params.kind} />
  ) : (
    <UnavailableScreen title={t('team.title')} />
  );
}
