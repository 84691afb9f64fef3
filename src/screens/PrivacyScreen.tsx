import { useTranslation } from 'react-i18next';
import { Screen } from '../components/layout/Screen';
import { Card } from '../components/ui/Card';
import { IconTile } from '../components/ui/IconTile';
import { Row } from '../components/ui/Stack';
import { Text } from '../components/ui/Text';
import {
  EyeIcon,
  EyeOffIcon,
  IdCardIcon,
  MessageSquareWarningIcon,
  ScanLineIcon,
  ShieldCheckIcon,
} from '../theme/icons';

const TOPICS = [
  { name: 'stored', icon: IdCardIcon },
  { name: 'readers', icon: EyeIcon },
  { name: 'camera', icon: ScanLineIcon },
  { name: 'device', icon: ShieldCheckIcon },
  { name: 'complaints', icon: MessageSquareWarningIcon },
  { name: 'neverCollected', icon: EyeOffIcon },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <Row gap="gap">
            <IconTile icon={icon} />
            <Text variant="bodyStrong" headingLevel={2}>
              {t(`privacy.${name}.title`)}
            </Text>
          </Row>
          <Text variant="caption" color="neutral">
            {t(`privacy.${name}.text`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
