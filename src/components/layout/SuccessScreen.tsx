import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CircleCheckIcon } from '../../theme/icons';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';

type Props = { screenTitle: string; title: string; message: string; children?: ReactNode };

/** Replaces a form once the server has accepted it. */
export function SuccessScreen({ screenTitle, ...content }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(content.title);
  return (
    <Screen
      title={screenTitle}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyState icon={CircleCheckIcon} tone="success" {...content} />
    </Screen>
  );
}
