import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { IconComponent } from '../../theme/icons';
import { createThemedStyles, useColors } from '../../theme/styles';
import { fontFamily, spacing, typography } from '../../theme/tokens';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';

export type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, for a search box that shows it as its placeholder. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconComponent;
  accessory?: ReactNode;
  /** Large centred text, for a count or a code. */
  prominent?: boolean;
};

export function TextField({
  label,
  labelHidden,
  hint,
  error,
  icon,
  accessory,
  prominent,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={labelHidden ? undefined : label}
      hint={hint}
      error={error}
      errorAbove={props.multiline}
    >
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon source={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={2}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            prominent && styles.prominent,
            style,
          ]}
        />
        {accessory}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.gap,
    paddingRight: spacing.md,
    fontFamily: fontFamily.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  prominent: {
    fontFamily: fontFamily.bold,
    fontSize: typography.title.fontSize,
    textAlign: 'center',
  },
}));
