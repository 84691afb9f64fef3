import { useTranslation } from 'react-i18next';
import type { ActionErrorCode } from '../../../domain/actions/results';
import type { ServiceErrorCode } from '../../../domain/serviceError';
import { Notice } from './Notice';

type Props = { errorCode: ActionErrorCode | ServiceErrorCode | undefined };

export function ErrorNotice({ errorCode }: Props) {
  const { t } = useTranslation();
  return errorCode ? <Notice tone="error" message={t(`errors.${errorCode}`)} /> : null;
}
