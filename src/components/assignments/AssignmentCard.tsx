import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ScheduleItem } from '../../../domain/schedule';
import { formatSiteTime } from '../../../domain/siteTime';
import { useCheckInEntry } from '../../hooks/useStaffRecords';
import { formatRole, joinParts } from '../../i18n/format';
import { ChevronRightIcon, SunIcon, SunsetIcon } from '../../theme/icons';
import { createThemedStyles } from '../../theme/styles';
import { radius, spacing } from '../../theme/tokens';
import { UploadStatusTag } from '../sync/UploadStatusTag';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CheckInButton } from './CheckInButton';
import { CheckInTag } from './CheckInTag';

const SHIFT_ICONS = { morning: SunIcon, afternoon: SunsetIcon };

type Props = { item: ScheduleItem; highlighted: boolean };

export function AssignmentCard({ item, highlighted }: Props) {
  const { assignment, event, site, room } = item;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const checkIn = useCheckInEntry(assignment);
  const textColor = highlighted ? 'onFill' : 'text';
  const secondaryColor = highlighted ? 'onFillSecondary' : 'neutral';
  const facts = [
    { name: 'arrival', value: formatSiteTime(assignment.arrivalTime, site.utcOffsetMinutes) },
    { name: 'building', value: room?.building },
    { name: 'floor', value: room?.floor },
    { name: 'room', value: room?.label },
  ] as const;

  return (
    <Card testID="assignment-card" style={highlighted && styles.highlightedCard}>
      <Touchable
        onPress={() => navigation.navigate('AssignmentDetail', { assignmentId: assignment.id })}
        style={styles.summary}
      >
        <Row wrap spaceBetween>
          <StatusTag
            tone="primary"
            icon={SHIFT_ICONS[assignment.shift]}
            label={joinParts([t(`common.shifts.${assignment.shift}`), formatRole(t, assignment)])}
          />
          <CheckInTag item={item} />
        </Row>
        <Row>
          <Column fill>
            <Text variant="heading" color={textColor}>
              {event.title}
            </Text>
            <Text variant="caption" color={secondaryColor}>
              {joinParts([site.school, site.city])}
            </Text>
            {assignment.supervisorName !== null && (
              <Text variant="caption" color={secondaryColor}>
                {t('assignments.supervisor')}: {assignment.supervisorName}
              </Text>
            )}
          </Column>
          <Icon source={ChevronRightIcon} color={secondaryColor} />
        </Row>
        <Row wrap>
          {facts
            .filter(({ value }) => value)
            .map(({ name, value }) => (
              <Column key={name} style={[styles.fact, highlighted && styles.highlightedFact]}>
                <Text variant="small" color={secondaryColor}>
                  {t(`assignments.facts.${name}`)}
                </Text>
                <Text variant={highlighted ? 'heading' : 'bodyStrong'} color={textColor}>
                  {value}
                </Text>
              </Column>
            ))}
        </Row>
      </Touchable>
      {!checkIn && <CheckInButton item={item} variant={highlighted ? 'inverse' : 'primary'} />}
      {checkIn?.receivedAt === null && <UploadStatusTag isPending />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlightedCard: {
    borderRadius: radius.lg,
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
  summary: { gap: spacing.gap },
  fact: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.neutralTint,
  },
  highlightedFact: { backgroundColor: colors.onFillTint },
}));
