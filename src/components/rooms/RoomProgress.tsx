import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

type Props = { label: string; value: number; total: number };

export function RoomProgress({ label, value, total }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text variant="small" color="neutral">
        {label}
      </Text>
      <Text variant="bodyStrong">{t('rooms.progress', { value, count: total })}</Text>
      <ProgressBar label={label} value={value} total={total} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.gap,
  },
});
