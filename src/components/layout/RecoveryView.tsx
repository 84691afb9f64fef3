import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { RefreshCwIcon, TriangleAlertIcon } from '../../theme/icons';
import { createThemedStyles } from '../../theme/styles';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

type Props = { cause: 'crash' | 'storage'; onRetry: () => void };

/** Fills the window when no navigator can be shown. */
export function RecoveryView({ cause, onRetry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlertIcon}
        tone="warning"
        headingLevel={1}
        title={t(`common.recovery.${cause}.title`)}
        message={t(`common.recovery.${cause}.message`)}
      >
        <Button icon={RefreshCwIcon} label={t('common.recovery.restart')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
