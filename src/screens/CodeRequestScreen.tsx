import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { staffIdentitySchema, type StaffIdentity } from '../../domain/callables';
import { formatCpf } from '../../domain/cpf';
import { CpfField } from '../components/access/CpfField';
import { EmailField } from '../components/access/EmailField';
import { Screen } from '../components/layout/Screen';
import { Button } from '../components/ui/Button';
import { ErrorNotice } from '../components/ui/ErrorNotice';
import { FormField } from '../components/ui/FormField';
import { Text } from '../components/ui/Text';
import { useAppState, useAppStore } from '../hooks/useAppStore';
import { useCommand } from '../hooks/useCommand';
import { useLocale } from '../hooks/useLocale';
import type { ScreenProps } from './types';

export function CodeRequestScreen({ route }: ScreenProps<'CodeRequest'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const locale = useLocale();
  const previousRequest = useAppState((state) => state.codeRequest);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(staffIdentitySchema),
    defaultValues: {
      cpf: formatCpf(previousRequest?.cpf ?? ''),
      email: route.params?.email || previousRequest?.email || '',
    },
  });

  const request = useCommand(async (identity: StaffIdentity) => {
    await store.requestAccessCode({ ...identity, locale });
    navigation.navigate('CodeEntry');
  });
  const submitForm = handleSubmit(request.run);

  // However the user leaves, the next person on this phone must not find their CPF.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void store.cancelCodeRequest()),
    [navigation, store],
  );

  return (
    <Screen
      title={t('access.requestTitle')}
      onBack={() => navigation.dispatch(StackActions.popTo('SignIn'))}
      footer={
        <>
          <ErrorNotice errorCode={request.errorCode} />
          <Button label={t('access.sendCode')} loading={request.isPending} onPress={submitForm} />
        </>
      }
    >
      <Text color="neutral">{t('access.requestIntro')}</Text>
      <FormField
        control={control}
        name="cpf"
        component={CpfField}
        label="CPF"
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        component={EmailField}
        label={t('access.registeredEmail')}
        hint={t('access.registeredEmailHint')}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
    </Screen>
  );
}
