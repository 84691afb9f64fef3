import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findEffectiveEntry } from '../../../domain/entries';
import { buildReceiptActions, createReceiptFormSchema } from '../../../domain/receiptForm';
import { useEnqueueCommand } from '../../hooks/useCommand';
import { useEarlyUseWarning } from '../../hooks/useEarlyUseWarning';
import type { RoomShiftData } from '../../hooks/useRoomShift';
import { formatAuthorship } from '../../i18n/format';
import { UsersIcon } from '../../theme/icons';
import { DiscardGuard } from '../layout/DiscardGuard';
import { EarlyUseDialog } from '../layout/EarlyUseDialog';
import { Screen } from '../layout/Screen';
import { RoomHeading } from '../rooms/RoomHeading';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';
import { StaffPicker } from './StaffPicker';

type Props = { roomShift: RoomShiftData };

export function ReceiptForm({ roomShift: { room, site, shift, receipt } }: Props) {
  const { t } = useTranslation();
  const earlyUse = useEarlyUseWarning(site);
  const navigation = useNavigation();
  const save = useEnqueueCommand();
  const [isPicking, setIsPicking] = useState(false);

  // A receipt that arrives from another phone turns the form into a correction of it. The one that
  // this form saves must not, so the entries are frozen from the moment of saving.
  const [entries, setEntries] = useState(receipt?.entries);
  if (!save.isPending && !save.isQueued && entries !== receipt?.entries)
    setEntries(receipt?.entries);
  const existing = findEffectiveEntry(entries ?? []);

  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createReceiptFormSchema(existing !== undefined)),
    defaultValues: {
      envelopeCount: String(existing?.envelopeCount ?? ''),
      deliveredBy: existing?.deliveredBy ?? '',
      deliveredById: existing?.deliveredById ?? null,
      discrepancy: existing?.discrepancy ?? false,
      notes: existing?.notes ?? '',
      reason: '',
    },
  });
  const { field: discrepancy } = useController({
    control,
    name: 'discrepancy',
    rules: { deps: 'notes' },
  });
  const submitForm = handleSubmit((values) =>
    save.run(() => buildReceiptActions({ roomId: room.id, shift }, values, entries ?? [])),
  );

  // Leaves in an effect, after the render that lifts the discard guard.
  useEffect(() => {
    if (save.isQueued) navigation.goBack();
  }, [save.isQueued, navigation]);

  return (
    <Screen
      title={t(existing ? 'envelopes.correct' : 'envelopes.title')}
      footer={
        <>
          <ErrorNotice errorCode={save.errorCode} />
          <Button
            label={t('envelopes.save')}
            loading={save.isPending || save.isQueued}
            onPress={submitForm}
          />
        </>
      }
    >
      <RoomHeading room={room} shift={shift} />
      {existing && (
        <Notice
          tone="primary"
          message={t('envelopes.correctionNotice', {
            authorship: formatAuthorship(t, existing, site),
          })}
        />
      )}
      <FormField
        control={control}
        name="envelopeCount"
        label={t('envelopes.countLabel')}
        inputMode="numeric"
      />
      <Column gap="sm">
        <FormField
          control={control}
          name="deliveredBy"
          label={t('envelopes.deliveredBy')}
          placeholder={t('envelopes.deliveredByPlaceholder')}
          autoCapitalize="words"
          onChangeText={() => setValue('deliveredById', null)}
        />
        <Button
          compact
          variant="tinted"
          icon={UsersIcon}
          label={t('envelopes.picker.open')}
          onPress={() => setIsPicking(true)}
        />
      </Column>
      <SwitchRow
        label={t('envelopes.hasDiscrepancy')}
        description={t('envelopes.discrepancyExamples')}
        value={discrepancy.value}
        onChange={discrepancy.onChange}
      />
      <FormField
        control={control}
        name="notes"
        multiline
        label={t(discrepancy.value ? 'envelopes.notesRequired' : 'envelopes.notesOptional')}
      />
      {existing && <FormField control={control} name="reason" label={t('envelopes.reason')} />}

      {earlyUse && <EarlyUseDialog {...earlyUse} />}
      <DiscardGuard hasUnsavedInput={formState.isDirty && !save.isQueued} />
      {isPicking && (
        <StaffPicker
          room={room}
          shift={shift}
          onPick={({ id, name }) => {
            setValue('deliveredById', id);
            setValue('deliveredBy', name, { shouldDirty: true, shouldValidate: true });
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
