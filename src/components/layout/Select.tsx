import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChevronDownIcon } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { Field, useFieldStyles } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { OptionList, type Option } from '../ui/OptionList';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Dialog } from './Dialog';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
};

type TriggerProps = { children: (open: () => void, selectedLabel?: string) => ReactNode };

/** Opens a dialog of options from the control that `children` renders. */
export function Select<Value>({ children, onChange, ...listProps }: Props<Value> & TriggerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = listProps.options.find((option) => option.value === listProps.value);
  return (
    <>
      {children(() => setIsOpen(true), selected?.label)}
      {isOpen && (
        <Dialog title={listProps.label} onClose={() => setIsOpen(false)}>
          <OptionList
            {...listProps}
            onChange={(value) => {
              setIsOpen(false);
              onChange(value);
            }}
          />
        </Dialog>
      )}
    </>
  );
}

export function InlineSelect<Value>(props: Props<Value>) {
  return (
    <Select {...props}>
      {(open, selectedLabel) => (
        <Touchable aria-label={`${props.label}: ${selectedLabel}`} onPress={open}>
          <Row gap="xs">
            <Text variant="captionStrong" color="primary" numberOfLines={2}>
              {selectedLabel}
            </Text>
            <Icon source={ChevronDownIcon} color="primary" size={18} />
          </Row>
        </Touchable>
      )}
    </Select>
  );
}

type FieldProps = { placeholder: string; error?: string };

export function SelectField<Value>({ placeholder, error, ...props }: Props<Value> & FieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <Select {...props}>
      {(open, selectedLabel) => (
        <Field label={props.label} error={error}>
          <Touchable
            aria-label={`${props.label}: ${selectedLabel ?? placeholder}`}
            onPress={open}
            style={[fieldStyles.box, styles.field, error !== undefined && fieldStyles.invalid]}
          >
            <Text color={selectedLabel ? 'text' : 'placeholder'}>
              {selectedLabel ?? placeholder}
            </Text>
            <Icon source={ChevronDownIcon} />
          </Touchable>
        </Field>
      )}
    </Select>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'space-between', paddingRight: spacing.md },
});
