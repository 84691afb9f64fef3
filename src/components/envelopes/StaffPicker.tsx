import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Room } from '../../../domain/documents';
import type { Shift } from '../../../domain/fields';
import { createSearchMatcher } from '../../../domain/search';
import { useTeamMembers } from '../../hooks/useTeamMembers';
import { formatRole, formatStaffName, joinParts } from '../../i18n/format';
import { Dialog } from '../layout/Dialog';
import { OptionList } from '../ui/OptionList';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

const MAX_OPTIONS = 20;

type Props = {
  room: Room;
  shift: Shift;
  onPick: (staff: { id: string; name: string }) => void;
  onClose: () => void;
};

/** Picks a member of the user's team on this shift. The room's own staff come first. */
export function StaffPicker({ room, shift, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matches = useTeamMembers(room.siteId)
    .filter(({ assignment, searchKey }) => assignment.shift === shift && matchesQuery(searchKey))
    .map(({ assignment }) => ({ assignment, isInRoom: assignment.roomId === room.id }))
    .sort((left, right) => Number(right.isInRoom) - Number(left.isInRoom));
  const options = matches.slice(0, MAX_OPTIONS).map(({ assignment, isInRoom }) => ({
    value: assignment.staffId,
    label: formatStaffName(t, assignment),
    description: joinParts([formatRole(t, assignment), isInRoom && t('envelopes.picker.thisRoom')]),
  }));

  function pickStaff(staffId: string) {
    const option = options.find(({ value }) => value === staffId);
    if (option) onPick({ id: staffId, name: option.label });
    onClose();
  }

  return (
    <Dialog title={t('envelopes.picker.title')} onClose={onClose}>
      <SearchField value={query} onChangeText={setQuery} />
      <OptionList label={t('envelopes.picker.title')} options={options} onChange={pickStaff} />
      {(matches.length === 0 || matches.length > MAX_OPTIONS) && (
        <Text variant="caption" color="neutral" centered>
          {t(matches.length === 0 ? 'envelopes.picker.noMatch' : 'envelopes.picker.more')}
        </Text>
      )}
    </Dialog>
  );
}
