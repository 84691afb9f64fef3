import { useTranslation } from 'react-i18next';
import type { Shift } from '../../../domain/fields';
import type { TeamFilters } from '../../hooks/useTeamFilters';
import { InlineSelect } from '../layout/Select';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';
import { WorkStatusFilter } from './WorkStatusFilter';

type Props = { shifts: readonly Shift[]; filters: TeamFilters };

export function TeamFilterBar({ shifts, filters }: Props) {
  const { t } = useTranslation();
  const shiftValues = shifts.length > 1 ? [...shifts, 'all' as const] : shifts;
  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('common.shift')}
        options={shiftValues.map((value) => ({ value, label: t(`common.shifts.${value}`) }))}
        value={filters.shift}
        onChange={filters.setShift}
      />
      <SearchField value={filters.query} onChangeText={filters.setQuery} />
      <WorkStatusFilter
        counts={filters.counts}
        value={filters.status}
        onChange={filters.setStatus}
      />
      {filters.supervisors.length > 1 && (
        <InlineSelect<string | null>
          label={t('team.filterByTeam')}
          options={[
            { value: null, label: t('team.allTeams') },
            ...filters.supervisors.map(({ id, name }) => ({
              value: id,
              label: t('team.teamOf', { name }),
            })),
          ]}
          value={filters.supervisorId}
          onChange={filters.setSupervisorId}
        />
      )}
    </Column>
  );
}
