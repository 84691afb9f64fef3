import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newPasswordSchema } from '../../domain/credentials';
import { CodeEntryForm } from '../components/access/CodeEntryForm';
import { PasswordField } from '../components/access/PasswordField';
import { PasswordRules } from '../components/access/PasswordRules';
import { DiscardGuard } from '../components/layout/DiscardGuard';
import { Screen } from '../components/layout/Screen';
import { SuccessScreen } from '../components/layout/SuccessScreen';
import { Button } from '../components/ui/Button';
import { ErrorNotice } from '../components/ui/ErrorNotice';
import { FormField } from '../components/ui/FormField';
import { Notice } from '../components/ui/Notice';
import { Text } from '../components/ui/Text';
import { useStaffUser } from '../hooks/useAppStore';
import { usePasswordChange } from '../hooks/usePasswordChange';
import { MailCheckIcon } from '../theme/icons';

export function PasswordScreen() {
  const { t } = useTranslation();
  const { email, hasPassword } = useStaffUser();
  const [hadPassword] = useState(hasPassword);
  const { savePassword, isPending, isSaved, errorCode, verification } = usePasswordChange();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '', confirmation: '' },
  });
  const password = useWatch({ control, name: 'password' });
  const submitForm = handleSubmit((values) => savePassword(values.password));
  const title = t(hadPassword ? 'profile.changePassword' : 'profile.createPassword');

  if (isSaved) {
    return (
      <SuccessScreen
        screenTitle={title}
        title={t('access.passwordSaved')}
        message={t('access.passwordSavedHint')}
      />
    );
  }
  if (verification) {
    return (
      <Screen title={title}>
        <DiscardGuard hasUnsavedInput />
        <Notice
          tone="primary"
          icon={MailCheckIcon}
          message={t('access.confirmIdentity', { email })}
        />
        <CodeEntryForm request={verification.request} onVerified={verification.resume} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice errorCode={errorCode} />
          <Button label={t('access.savePassword')} loading={isPending} onPress={submitForm} />
        </>
      }
    >
      <DiscardGuard hasUnsavedInput={password !== ''} />
      <Text color="neutral">{t('access.passwordIntro', { email })}</Text>
      <FormField
        control={control}
        name="password"
        component={PasswordField}
        label={t('access.newPassword')}
        autoComplete="new-password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <PasswordRules password={password} />
      <FormField
        control={control}
        name="confirmation"
        component={PasswordField}
        label={t('access.repeatPassword')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Screen>
  );
}
