import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findEffectiveEntry } from '../../domain/entries';
import { ReceiptSection } from '../components/envelopes/ReceiptSection';
import { Screen } from '../components/layout/Screen';
import { UnavailableScreen } from '../components/layout/UnavailableScreen';
import { ReportAbsencesButton } from '../components/rooms/ReportAbsencesButton';
import { RoomHeading } from '../components/rooms/RoomHeading';
import { AbsenceTag } from '../components/rooms/RoomStatusTags';
import { StaleDataNotice } from '../components/sync/CacheStatus';
import { UploadStatusTag } from '../components/sync/UploadStatusTag';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Section } from '../components/ui/Section';
import { Row } from '../components/ui/Stack';
import { Text } from '../components/ui/Text';
import { useRoomShift } from '../hooks/useRoomShift';
import { formatAuthorship } from '../i18n/format';
import type { ScreenProps } from './types';

export function RoomScreen({ route }: ScreenProps<'Room'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roomShift = useRoomShift(route.params);
  if (!roomShift) return <UnavailableScreen title={t('rooms.detailTitle')} />;

  const { room, site, shift, report } = roomShift;
  const submission = findEffectiveEntry(report?.entries ?? []);
  return (
    <Screen title={t('rooms.detailTitle')}>
      <RoomHeading room={room} shift={shift} />
      <StaleDataNotice site={site} />
      <Section title={t('absences.title')}>
        <Card>
          <Row wrap>
            <AbsenceTag report={report} />
            {submission && <UploadStatusTag isPending={submission.receivedAt === null} />}
          </Row>
          <Text variant="caption" color="neutral">
            {submission ? formatAuthorship(t, submission, site) : t('absences.responsibility')}
          </Text>
          <ReportAbsencesButton roomShift={roomShift} />
          {report && (submission || !roomShift.canReport) && (
            <Button
              variant="secondary"
              label={t('absences.view')}
              onPress={() => navigation.navigate('Absences', route.params)}
            />
          )}
        </Card>
      </Section>
      <ReceiptSection roomShift={roomShift} />
    </Screen>
  );
}
