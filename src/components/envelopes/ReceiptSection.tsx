import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findEffectiveEntry } from '../../../domain/entries';
import type { RoomShiftData } from '../../hooks/useRoomShift';
import { formatAuthorship } from '../../i18n/format';
import { MailCheckIcon, PencilIcon } from '../../theme/icons';
import { ReceiptTag } from '../rooms/RoomStatusTags';
import { UploadStatusTag } from '../sync/UploadStatusTag';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { roomShift: RoomShiftData };

export function ReceiptSection({ roomShift: { room, site, shift, receipt, canReceive } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = findEffectiveEntry(receipt?.entries ?? []);
  return (
    <Section title={t('envelopes.section')}>
      <Card>
        <Row wrap>
          <ReceiptTag receipt={receipt} />
          {entry && <UploadStatusTag isPending={entry.receivedAt === null} />}
        </Row>
        {entry ? (
          <Column gap="xs">
            <Text variant="bodyStrong">
              {t('envelopes.delivered', { count: entry.envelopeCount, name: entry.deliveredBy })}
            </Text>
            {entry.notes !== null && <Text>{entry.notes}</Text>}
            <Text variant="caption" color="neutral">
              {formatAuthorship(t, entry, site)}
            </Text>
          </Column>
        ) : (
          <Text variant="caption" color="neutral">
            {t('envelopes.responsibility')}
          </Text>
        )}
        {canReceive && (
          <Button
            variant={entry ? 'secondary' : 'primary'}
            icon={entry ? PencilIcon : MailCheckIcon}
            label={t(entry ? 'envelopes.correct' : 'envelopes.record')}
            onPress={() => navigation.navigate('EnvelopeReceipt', { roomId: room.id, shift })}
          />
        )}
      </Card>
    </Section>
  );
}
