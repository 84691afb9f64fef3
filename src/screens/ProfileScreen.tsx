import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/layout/Screen';
import { LanguageSelect } from '../components/profile/LanguageSelect';
import { ProfileCard } from '../components/profile/ProfileCard';
import { SignOutButton } from '../components/profile/SignOutButton';
import { ListRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { ListSection } from '../components/ui/Section';
import { StatusTag } from '../components/ui/StatusTag';
import { Text } from '../components/ui/Text';
import { useAppState, useStaffUser } from '../hooks/useAppStore';
import {
  ClockIcon,
  CloudUploadIcon,
  KeyRoundIcon,
  LanguagesIcon,
  LifeBuoyIcon,
  MessageSquareWarningIcon,
  ShieldCheckIcon,
} from '../theme/icons';

function PendingCountTag() {
  const { t } = useTranslation();
  const pendingCount = useAppState((state) => state.pendingActions.length);
  if (pendingCount === 0) return null;
  return (
    <StatusTag tone="warning" icon={ClockIcon} label={t('profile.waiting', { pendingCount })} />
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPassword } = useStaffUser();
  return (
    <Screen>
      <Text variant="title" headingLevel={1}>
        {t('profile.title')}
      </Text>
      <ProfileCard />
      <ListSection title={t('profile.account')}>
        <ListRow
          icon={KeyRoundIcon}
          title={t(hasPassword ? 'profile.changePassword' : 'profile.createPassword')}
          onPress={() => navigation.navigate('Password')}
        />
        <LanguageSelect>
          {(open, languageName) => (
            <ListRow
              icon={LanguagesIcon}
              title={t('profile.language')}
              accessory={
                <Text variant="caption" color="neutral">
                  {languageName}
                </Text>
              }
              onPress={open}
            />
          )}
        </LanguageSelect>
      </ListSection>
      <ListSection title={t('profile.records')}>
        <ListRow
          icon={CloudUploadIcon}
          title={t('sync.title')}
          accessory={<PendingCountTag />}
          onPress={() => navigation.navigate('Uploads')}
        />
        <ListRow
          icon={MessageSquareWarningIcon}
          title={t('complaint.title')}
          onPress={() => navigation.navigate('Complaint')}
        />
        <ListRow
          icon={ShieldCheckIcon}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListSection>
      <Notice icon={LifeBuoyIcon} message={t('common.help')} />
      <SignOutButton />
      <Text variant="small" color="neutral" centered>
        {t('profile.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
