import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../../theme/icons';
import { useColors } from '../../theme/styles';
import { radius, type Tone } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconComponent };

export const StatusTag = memo(function StatusTag({ label, tone = 'neutral', icon }: Props) {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon source={icon} color={tone} size={15} />}
      <Text variant="smallStrong" color={tone}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
});
