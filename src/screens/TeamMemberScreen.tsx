import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { maskCpf } from '../../domain/cpf';
import type { Assignment, Site } from '../../domain/documents';
import type { WorkEntry } from '../../domain/records';
import { Screen } from '../components/layout/Screen';
import { UnavailableScreen } from '../components/layout/UnavailableScreen';
import { StaleDataNotice } from '../components/sync/CacheStatus';
import { UndoDialog } from '../components/team/UndoDialog';
import { WorkEntryRow } from '../components/team/WorkEntryRow';
import { Button } from '../components/ui/Button';
import { ListRow } from '../components/ui/ListRow';
import { ListSection } from '../components/ui/Section';
import { Text } from '../components/ui/Text';
import { useCheckInEntry, useWorkEntries } from '../hooks/useStaffRecords';
import { useTeamAssignment } from '../hooks/useTeamMembers';
import { formatAuthorship, formatRole, formatStaffName, joinParts } from '../i18n/format';
import { CircleCheckIcon, ClockIcon, IdCardIcon, LogInIcon, ScanLineIcon } from '../theme/icons';
import type { ScreenProps } from './types';

function TeamMember({ assignment, site }: { assignment: Assignment; site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkIn = useCheckInEntry(assignment);
  const { entries, start, end } = useWorkEntries(assignment);
  const [entryToUndo, setEntryToUndo] = useState<WorkEntry>();
  const nextKind = start ? 'end' : 'start';

  return (
    <Screen
      title={formatStaffName(t, assignment)}
      footer={
        !end && (
          <Button
            icon={ScanLineIcon}
            label={t(`team.record.${nextKind}`)}
            onPress={() =>
              navigation.navigate('MemberReader', { assignmentId: assignment.id, kind: nextKind })
            }
          />
        )
      }
    >
      <StaleDataNotice site={site} />
      <ListSection title={t('team.member')}>
        <ListRow
          icon={IdCardIcon}
          overline={assignment.staffCpf ? `CPF ${maskCpf(assignment.staffCpf)}` : undefined}
          title={joinParts([formatRole(t, assignment), t(`common.shifts.${assignment.shift}`)])}
        />
        {checkIn ? (
          <ListRow icon={CircleCheckIcon} tone="success" title={t('team.checkedIn')}>
            <Text variant="caption" color="neutral">
              {formatAuthorship(t, checkIn, site)}
            </Text>
          </ListRow>
        ) : (
          <ListRow icon={ClockIcon} tone="neutral" title={t('assignments.notCheckedIn')} />
        )}
      </ListSection>
      <ListSection title={t('assignments.workLog')}>
        {entries.map((entry) => (
          <WorkEntryRow
            key={entry.actionId}
            entry={entry}
            site={site}
            isEffective={entry === start || entry === end}
            onUndo={() => setEntryToUndo(entry)}
          />
        ))}
        {!start && (
          <ListRow icon={LogInIcon} tone="neutral" title={t('team.statuses.notStarted')} />
        )}
      </ListSection>
      {entryToUndo && (
        <UndoDialog
          assignment={assignment}
          entry={entryToUndo}
          site={site}
          onClose={() => setEntryToUndo(undefined)}
        />
      )}
    </Screen>
  );
}

export function TeamMemberScreen({ route }: ScreenProps<'TeamMember'>) {
  const { t } = useTranslation();
  const member = useTeamAssignment(route.params.assignmentId);
  return member ? <TeamMember {...member} /> : <UnavailableScreen title={t('team.title')} />;
}
