import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  buildCountAction,
  createCountFormSchema,
  getExpectedCandidates,
} from '../../../domain/absenceDraft';
import { useEnqueueCommand } from '../../hooks/useCommand';
import { useEarlyUseWarning } from '../../hooks/useEarlyUseWarning';
import type { RoomShiftData } from '../../hooks/useRoomShift';
import { ConfirmDialog } from '../layout/ConfirmDialog';
import { DiscardGuard } from '../layout/DiscardGuard';
import { EarlyUseDialog } from '../layout/EarlyUseDialog';
import { Screen } from '../layout/Screen';
import { RoomHeading } from '../rooms/RoomHeading';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { FormField } from '../ui/FormField';

type Props = {
  roomShift: RoomShiftData;
  onSaved: (declaredCount: number) => void;
  onCancel: () => void;
};

export function AbsenceCountForm({
  roomShift: { room, site, shift, report },
  onSaved,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const earlyUse = useEarlyUseWarning(site);
  const expectedCount = getExpectedCandidates(room, shift);
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCountFormSchema(room)),
    defaultValues: { count: report ? String(report.declaredCount) : '' },
  });
  const count = Number.parseInt(useWatch({ control, name: 'count' }), 10);
  const save = useEnqueueCommand(() => onSaved(count));

  const saveCount = () =>
    save.run((data) => [buildCountAction(data, { roomId: room.id, shift }, count)]);
  const submitForm = handleSubmit(() =>
    count > expectedCount ? setIsConfirming(true) : saveCount(),
  );

  function getButtonLabel() {
    if (count === 0 && !report?.codes.length) return t('absences.submitNone');
    return t(report ? 'absences.saveCount' : 'absences.startScanning');
  }

  return (
    <Screen
      title={t('absences.title')}
      footer={<Button label={getButtonLabel()} loading={save.isPending} onPress={submitForm} />}
    >
      <RoomHeading room={room} shift={shift} />
      <FormField
        control={control}
        name="count"
        prominent
        autoFocus
        label={t('absences.countLabel')}
        hint={t('absences.countHint', { capacity: room.capacity })}
        inputMode="numeric"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice errorCode={save.errorCode} />
      {report && (
        <Button
          variant="text"
          label={t('absences.keepCount', { declared: report.declaredCount })}
          onPress={onCancel}
        />
      )}
      {earlyUse && <EarlyUseDialog {...earlyUse} />}
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('absences.aboveExpected.title')}
          message={t('absences.aboveExpected.message', {
            declared: count,
            expected: expectedCount,
          })}
          confirmLabel={t('absences.keepCount', { declared: count })}
          cancelLabel={t('absences.aboveExpected.cancel')}
          onConfirm={saveCount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
