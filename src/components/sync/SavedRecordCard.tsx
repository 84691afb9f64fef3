import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CircleCheckIcon } from '../../theme/icons';
import { createThemedStyles } from '../../theme/styles';
import { radius, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { UploadStatusTag } from './UploadStatusTag';

type Props = { title: string; detail: string; isPending: boolean };

/** Confirms that a job is done, and says whether its record has reached the server. */
export function SavedRecordCard({ title, detail, isPending }: Props) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <Column gap="sm" style={styles.card}>
      <Icon source={CircleCheckIcon} color="success" size={44} />
      <Text variant="heading" color="success" headingLevel={2} centered>
        {title}
      </Text>
      <Text variant="caption" color="success" centered>
        {detail}
      </Text>
      <Column style={styles.status}>
        <UploadStatusTag isPending={isPending} />
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.successFrame,
    borderRadius: radius.lg,
    backgroundColor: colors.successTint,
  },
  status: { maxWidth: '100%' },
}));
