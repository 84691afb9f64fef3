import type { ComponentType } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatValidationError } from '../../i18n/format';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  component?: ComponentType<TextFieldProps>;
};

/** Binds a text field to a form, and translates its validation error. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  component: Component = TextField,
  onChangeText,
  ...props
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Component
      {...props}
      ref={ref}
      value={value}
      error={formatValidationError(t, fieldState.error)}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
