import { Pressable, StyleSheet, Switch } from 'react-native';
import { useColors } from '../../theme/styles';
import { size } from '../../theme/tokens';
import { Card } from './Card';
import { Row } from './Stack';
import { Text } from './Text';

type Props = {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ label, description, value, onChange }: Props) {
  const colors = useColors();
  return (
    <Card>
      <Row gap="gap">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onChange(!value)}
          style={styles.label}
        >
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="neutral">
            {description}
          </Text>
        </Pressable>
        <Switch
          aria-label={label}
          style={styles.switch}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.primaryFill }}
          thumbColor={colors.onFill}
          // react-native-web has a separate thumb colour for the on state.
          {...{ activeThumbColor: colors.onFill }}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: size.touchTarget, justifyContent: 'center' },
  switch: { height: 28 },
});
