import { useTranslation } from 'react-i18next';
import type { AbsenceReport, EnvelopeReceipt } from '../../../domain/records';
import {
  MailCheckIcon,
  MailIcon,
  ScanLineIcon,
  TriangleAlertIcon,
  UserXIcon,
} from '../../theme/icons';
import { StatusTag } from '../ui/StatusTag';

export function AbsenceTag({ report }: { report: AbsenceReport | undefined }) {
  const { t } = useTranslation();
  if (!report) return <StatusTag icon={UserXIcon} label={t('rooms.absencesPending')} />;
  if (report.status === 'submitted') {
    const label = t('absences.count', { count: report.declaredCount });
    return <StatusTag tone="success" icon={UserXIcon} label={label} />;
  }
  const label = t('rooms.scanning', { value: report.codes.length, total: report.declaredCount });
  return <StatusTag tone="warning" icon={ScanLineIcon} label={label} />;
}

export function ReceiptTag({ receipt }: { receipt: EnvelopeReceipt | undefined }) {
  const { t } = useTranslation();
  if (!receipt?.envelopeCount)
    return <StatusTag icon={MailIcon} label={t('rooms.envelopesPending')} />;
  if (receipt.discrepancy) {
    return <StatusTag tone="error" icon={TriangleAlertIcon} label={t('envelopes.discrepancy')} />;
  }
  const label = t('envelopes.count', { count: receipt.envelopeCount });
  return <StatusTag tone="success" icon={MailCheckIcon} label={label} />;
}
