import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RoomShift } from '../../../domain/absenceDraft';
import { useRoomShift } from '../../hooks/useRoomShift';
import { formatRoomLabel } from '../../i18n/format';
import { ChevronRightIcon } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { UploadStatusTag } from '../sync/UploadStatusTag';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ReportAbsencesButton } from './ReportAbsencesButton';
import { RoomDetails } from './RoomHeading';
import { AbsenceTag, ReceiptTag } from './RoomStatusTags';

export const RoomCard = memo(function RoomCard(target: RoomShift) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roomShift = useRoomShift(target);
  if (!roomShift) return null;

  const { room, shift, report, receipt } = roomShift;
  const entries = [...(report?.entries ?? []), ...(receipt?.entries ?? [])];
  return (
    <Card testID="room-card" style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Room', target)} style={styles.summary}>
        <Row>
          <Column fill>
            <Text variant="heading">{formatRoomLabel(t, room.label)}</Text>
            <RoomDetails room={room} shift={shift} color="neutral" />
          </Column>
          <Icon source={ChevronRightIcon} />
        </Row>
        <Row wrap>
          <AbsenceTag report={report} />
          <ReceiptTag receipt={receipt} />
          {entries.some(({ receivedAt }) => receivedAt === null) && <UploadStatusTag isPending />}
        </Row>
      </Touchable>
      <ReportAbsencesButton roomShift={roomShift} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.gap },
  summary: { gap: spacing.gap },
});
