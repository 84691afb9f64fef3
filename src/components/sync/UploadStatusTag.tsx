import { useTranslation } from 'react-i18next';
import { CloudCheckIcon, CloudUploadIcon } from '../../theme/icons';
import { StatusTag } from '../ui/StatusTag';

type Props = { isPending: boolean };

export function UploadStatusTag({ isPending }: Props) {
  const { t } = useTranslation();
  return isPending ? (
    <StatusTag tone="warning" icon={CloudUploadIcon} label={t('sync.savedOnDevice')} />
  ) : (
    <StatusTag tone="success" icon={CloudCheckIcon} label={t('sync.sent')} />
  );
}
