import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COMPLAINT_CATEGORIES, complaintSchema } from '../../domain/callables';
import { MAX_COMPLAINT_LENGTH, MIN_COMPLAINT_LENGTH } from '../../domain/limits';
import { DiscardGuard } from '../components/layout/DiscardGuard';
import { Screen } from '../components/layout/Screen';
import { SelectField } from '../components/layout/Select';
import { SuccessScreen } from '../components/layout/SuccessScreen';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ErrorNotice } from '../components/ui/ErrorNotice';
import { FormField } from '../components/ui/FormField';
import { SwitchRow } from '../components/ui/SwitchRow';
import { Text } from '../components/ui/Text';
import { useComplaint } from '../hooks/useComplaint';
import { formatValidationError } from '../i18n/format';
import { SendIcon } from '../theme/icons';

export function ComplaintScreen() {
  const { t } = useTranslation();
  const { run: sendComplaint, result: reference, isPending, errorCode } = useComplaint();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(complaintSchema),
    defaultValues: { text: '', anonymous: false },
  });
  const category = useController({ control, name: 'category' });
  const { field: anonymous } = useController({ control, name: 'anonymous' });
  const { length } = useWatch({ control, name: 'text' }).trim();

  if (reference !== undefined) {
    return (
      <SuccessScreen
        screenTitle={t('complaint.title')}
        title={t('complaint.sent')}
        message={t('complaint.keepReference')}
      >
        <Card>
          <Text variant="caption" color="neutral" centered>
            {t('complaint.reference')}
          </Text>
          <Text testID="complaint-reference" variant="heading" selectable centered>
            {reference}
          </Text>
        </Card>
      </SuccessScreen>
    );
  }
  return (
    <Screen
      title={t('complaint.title')}
      footer={
        <>
          <ErrorNotice errorCode={errorCode} />
          <Button
            icon={SendIcon}
            label={t('complaint.send')}
            loading={isPending}
            onPress={handleSubmit(sendComplaint)}
          />
        </>
      }
    >
      <Text color="neutral">{t('complaint.intro')}</Text>
      <SelectField
        label={t('complaint.category')}
        placeholder={t('complaint.chooseCategory')}
        options={COMPLAINT_CATEGORIES.map((value) => ({
          value,
          label: t(`complaint.categories.${value}`),
        }))}
        value={category.field.value}
        error={formatValidationError(t, category.fieldState.error)}
        onChange={category.field.onChange}
      />
      <FormField
        control={control}
        name="text"
        multiline
        label={t('complaint.text')}
        hint={t('complaint.length', {
          length,
          min: MIN_COMPLAINT_LENGTH,
          max: MAX_COMPLAINT_LENGTH,
        })}
      />
      <SwitchRow
        label={t('complaint.anonymous')}
        description={t(anonymous.value ? 'complaint.anonymousOn' : 'complaint.anonymousOff')}
        value={anonymous.value}
        onChange={anonymous.onChange}
      />
      <DiscardGuard hasUnsavedInput={length > 0} />
    </Screen>
  );
}
