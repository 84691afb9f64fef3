import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shift } from '../../../domain/fields';
import type { TeamFilters } from '../../hooks/useTeamFilters';
import { InlineSelect } from '../layout/Select';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';
import { WorkStatusFilter } from './WorkStatusFilter';

type Props = { shifts: readonly Shift[]; filters: TeamFilters };

const ShiftFilter = memo(function ShiftFilter({
  shifts,
  shift,
  setShift,
}: Pick<Props, 'shifts'> & Pick<TeamFilters, 'shift' | 'setShift'>) {
  const { t } = useTranslation();
  const shiftValues = shifts.length > 1 ? [...shifts, 'all' as const] : shifts;
  return (
    <SegmentedControl
      label={t('common.shift')}
      options={shiftValues.map((value) => ({ value, label: t(`common.shifts.${value}`) }))}
      value={shift}
      onChange={setShift}
    />
  );
}, isEqual);

const SupervisorFilter = memo(function SupervisorFilter({
  supervisors,
  supervisorId,
  setSupervisorId,
}: Pick<TeamFilters, 'supervisors' | 'supervisorId' | 'setSupervisorId'>) {
  const { t } = useTranslation();
  return (
    <InlineSelect<string | null>
      label={t('team.filterByTeam')}
      options={[
        { value: null, label: t('team.allTeams') },
        ...supervisors.map(({ id, name }) => ({ value: id, label: t('team.teamOf', { name }) })),
      ]}
      value={supervisorId}
      onChange={setSupervisorId}
    />
  );
});

/** The filters are memoized, so that a keystroke in the search field renders none of them. */
export function TeamFilterBar({ shifts, filters }: Props) {
  return (
    <Column gap="sm">
      <ShiftFilter shifts={shifts} shift={filters.shift} setShift={filters.setShift} />
      <SearchField value={filters.query} onChangeText={filters.setQuery} />
      <WorkStatusFilter
        members={filters.selectedMembers}
        value={filters.status}
        onChange={filters.setStatus}
      />
      {filters.supervisors.length > 1 && (
        <SupervisorFilter
          supervisors={filters.supervisors}
          supervisorId={filters.supervisorId}
          setSupervisorId={filters.setSupervisorId}
        />
      )}
    </Column>
  );
}
