import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function EmailField(props: TextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder={t('access.emailPlaceholder')}
      {...props}
    />
  );
}
