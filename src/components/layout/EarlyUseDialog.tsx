import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { formatEventDate } from '../../i18n/format';
import { Button } from '../ui/Button';
import { Dialog } from './Dialog';

type Props = { eventDate: string; onConfirm: () => void };

export function EarlyUseDialog({ eventDate, onConfirm }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = formatEventDate(eventDate, useLocale());
  return (
    <Dialog
      title={t('common.earlyUse.title')}
      message={t('common.earlyUse.message', { date })}
      onClose={navigation.goBack}
    >
      <Button variant="danger" label={t('common.earlyUse.confirm')} onPress={onConfirm} />
      <Button label={t('common.back')} onPress={navigation.goBack} />
    </Dialog>
  );
}
