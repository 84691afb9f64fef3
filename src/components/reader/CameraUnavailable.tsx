import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { CameraOffIcon, SettingsIcon } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { cause: 'denied' | 'failed'; onRetry: () => void };

export function CameraUnavailable({ cause, onRetry }: Props) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const settings = useCommand(() => systemSettings.open());
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Icon source={CameraOffIcon} color="onFill" size={36} />
      <Text variant="heading" color="onFill" headingLevel={2} centered>
        {t(`reader.camera.${cause}.title`)}
      </Text>
      <Text variant="caption" color="onFillSecondary" centered>
        {t(`reader.camera.${cause}.message`)}
      </Text>
      <Row wrap style={styles.actions}>
        <Button
          compact
          variant="inverse"
          icon={SettingsIcon}
          label={t('reader.openSettings')}
          onPress={settings.run}
        />
        <Button compact variant="inverse" label={t('common.retry')} onPress={onRetry} />
      </Row>
      <ErrorNotice errorCode={settings.errorCode} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  actions: { justifyContent: 'center', maxWidth: '100%', marginTop: spacing.sm },
});
