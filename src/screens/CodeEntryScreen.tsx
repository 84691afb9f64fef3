import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CodeEntryForm } from '../components/access/CodeEntryForm';
import { Screen } from '../components/layout/Screen';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { Text } from '../components/ui/Text';
import { useAppState } from '../hooks/useAppStore';
import { LifeBuoyIcon, MailCheckIcon } from '../theme/icons';

export function CodeEntryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = useAppState((state) => state.codeRequest);
  // After a process kill this is the only screen in the stack, and popTo replaces it.
  const editIdentity = () => navigation.dispatch(StackActions.popTo('CodeRequest'));

  return (
    <Screen title={t('access.entryTitle')} onBack={editIdentity}>
      {request && (
        <>
          <Notice tone="primary" icon={MailCheckIcon} message={t('access.neutralReply')} />
          <Text color="neutral">{t('access.checkInbox', { email: request.email })}</Text>
          <CodeEntryForm request={request} />
        </>
      )}
      <Button variant="text" label={t('access.editIdentity')} onPress={editIdentity} />
      <Notice icon={LifeBuoyIcon} message={t('common.help')} />
    </Screen>
  );
}
