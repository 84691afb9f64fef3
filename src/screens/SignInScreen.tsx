import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { signInSchema } from '../../domain/credentials';
import { EmailField } from '../components/access/EmailField';
import { Logo } from '../components/access/Logo';
import { PasswordField } from '../components/access/PasswordField';
import { Screen } from '../components/layout/Screen';
import { LanguageSelect } from '../components/profile/LanguageSelect';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ErrorNotice } from '../components/ui/ErrorNotice';
import { FormField } from '../components/ui/FormField';
import { Notice } from '../components/ui/Notice';
import { Column, Row } from '../components/ui/Stack';
import { Text } from '../components/ui/Text';
import { useAppState, useAppStore } from '../hooks/useAppStore';
import { useCommand } from '../hooks/useCommand';
import { LanguagesIcon, MailIcon } from '../theme/icons';
import { createThemedStyles } from '../theme/styles';

/** On a shorter phone the logo would push the first-access button out of view. */
const MIN_HEIGHT_FOR_LOGO = 700;

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const signIn = useCommand(useAppStore().signInWithPassword);
  const signOutReason = useAppState(({ session }) =>
    session.status === 'signedOut' ? session.reason : null,
  );
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(signIn.run);

  return (
    <Screen>
      <Column gap="md" style={styles.content}>
        {height >= MIN_HEIGHT_FOR_LOGO && <Logo />}
        <Column>
          <Row wrap spaceBetween>
            <Text variant="title" headingLevel={1}>
              Sineta
            </Text>
            <LanguageSelect>
              {(open, languageName) => (
                <Button
                  compact
                  variant="text"
                  icon={LanguagesIcon}
                  label={languageName}
                  accessibilityLabel={`${t('profile.language')}: ${languageName}`}
                  onPress={open}
                />
              )}
            </LanguageSelect>
          </Row>
          <Text color="neutral">{t('access.tagline')}</Text>
        </Column>
        {signOutReason && (
          <Notice tone="warning" message={t(`access.signedOut.${signOutReason}`)} />
        )}
        <FormField
          control={control}
          name="email"
          component={EmailField}
          label={t('access.email')}
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          component={PasswordField}
          label={t('access.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => void submitForm()}
        />
        <ErrorNotice errorCode={signIn.errorCode} />
        <Button label={t('access.signIn')} loading={signIn.isPending} onPress={submitForm} />
        <Card style={styles.firstAccess}>
          <Column gap="xs">
            <Text variant="bodyStrong" headingLevel={2}>
              {t('access.firstAccess')}
            </Text>
            <Text variant="caption" color="neutral">
              {t('access.firstAccessHint')}
            </Text>
          </Column>
          <Button
            variant="secondary"
            icon={MailIcon}
            label={t('access.useCode')}
            onPress={() => navigation.navigate('CodeRequest', { email: getValues('email') })}
          />
        </Card>
      </Column>
      <Text variant="small" color="neutral" centered>
        {t('access.staffOnly')}
      </Text>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center' },
  firstAccess: { backgroundColor: colors.surface, boxShadow: 'none' },
}));
