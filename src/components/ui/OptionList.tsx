import { StyleSheet, View } from 'react-native';
import { CircleDotIcon, CircleIcon } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value> = { value: Value; label: string; description?: string };

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
};

export function OptionList<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <Row gap="gap">
              <Icon
                source={isSelected ? CircleDotIcon : CircleIcon}
                color={isSelected ? 'primary' : 'inputBorder'}
                size={22}
              />
              <Column fill>
                <Text variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</Text>
                {option.description !== undefined && (
                  <Text variant="caption" color="neutral">
                    {option.description}
                  </Text>
                )}
              </Column>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: spacing.sm } });
