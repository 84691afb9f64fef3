import { useTranslation } from 'react-i18next';
import { getExpectedCandidates } from '../../../domain/absenceDraft';
import type { Room } from '../../../domain/documents';
import type { Shift } from '../../../domain/fields';
import { formatRoomLabel, formatRoomLocation, joinParts } from '../../i18n/format';
import { createThemedStyles } from '../../theme/styles';
import { radius, spacing, type ColorName } from '../../theme/tokens';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { room: Room; shift: Shift };

export function RoomDetails({ room, shift, color }: Props & { color: ColorName }) {
  const { t } = useTranslation();
  const count = getExpectedCandidates(room, shift);
  return (
    <Text variant="caption" color={color}>
      {joinParts([formatRoomLocation(t, room), t('rooms.candidates', { count })])}
    </Text>
  );
}

/** Names the room and shift prominently, so that nobody files a record under the wrong one. */
export function RoomHeading({ room, shift }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column style={styles.card}>
      <Text variant="title" color="onFill" headingLevel={2} maxFontSizeMultiplier={1.4}>
        {joinParts([formatRoomLabel(t, room.label), t(`common.shifts.${shift}`)])}
      </Text>
      <RoomDetails room={room} shift={shift} color="onFillSecondary" />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.md, borderRadius: radius.lg, backgroundColor: colors.primaryFill },
}));
