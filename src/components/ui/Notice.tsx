import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  CircleAlertIcon,
  CircleCheckIcon,
  InfoIcon,
  TriangleAlertIcon,
  type IconComponent,
} from '../../theme/icons';
import { useColors } from '../../theme/styles';
import { radius, spacing, type Tone } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: InfoIcon,
  primary: InfoIcon,
  success: CircleCheckIcon,
  warning: TriangleAlertIcon,
  error: CircleAlertIcon,
};

type Props = { message: string; tone?: Tone; icon?: IconComponent };

export function Notice({ message, tone = 'neutral', icon = TONE_ICONS[tone] }: Props) {
  const colors = useColors();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row
      gap="gap"
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon source={icon} color={tone} />
      <Text variant="caption" color={tone}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.gap, borderRadius: radius.md } });
