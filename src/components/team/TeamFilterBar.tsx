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
  // Results follow the search box directly, unless a filter that narrows them is in use.
  const hasFilters =
    filters.query === '' || filters.status !== null || filters.supervisorId !== null;
  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('common.shift')}
        options={shiftValues.map((value) => ({ value, label: t(`common.shifts.${value}`) }))}
        value={filters.shift}
        onChange={filters.setShift}
      />
      <SearchField value={filters.query} onChangeText={filters.setQuery} />
      {hasFilters && (
        <WorkStatusFilter
          counts={filters.counts}
          value={filters.status}
          onChange={filters.setStatus}
        />
      )}
      {hasFilters && filters.supervisors.length > 1 && (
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
