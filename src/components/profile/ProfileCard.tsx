import { View } from 'react-native';
import { maskCpf } from '../../../domain/cpf';
import { useStaffUser } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../theme/styles';
import { radius } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function getInitials(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return (first.charAt(0) + (others.at(-1)?.charAt(0) ?? '')).toUpperCase();
}

export function ProfileCard() {
  const styles = useStyles();
  const { name, cpf, email } = useStaffUser();
  return (
    <Card>
      <Row gap="gap">
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" color="onFill" allowFontScaling={false}>
            {getInitials(name)}
          </Text>
        </View>
        <Column fill>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="neutral">
            CPF {maskCpf(cpf)}
          </Text>
          <Text variant="caption" color="neutral">
            {email}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryFill,
  },
}));
