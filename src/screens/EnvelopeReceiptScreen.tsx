import { useTranslation } from 'react-i18next';
import { ReceiptForm } from '../components/envelopes/ReceiptForm';
import { UnavailableScreen } from '../components/layout/UnavailableScreen';
import { useRoomShift } from '../hooks/useRoomShift';
import type { ScreenProps } from './types';

export function EnvelopeReceiptScreen({ route }: ScreenProps<'EnvelopeReceipt'>) {
  const { t } = useTranslation();
  const roomShift = useRoomShift(route.params);
  if (!roomShift?.canReceive) return <UnavailableScreen title={t('envelopes.title')} />;
  return <ReceiptForm roomShift={roomShift} />;
}
