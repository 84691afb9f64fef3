import { secondsInHour } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { extractDigits } from '../../../domain/cpf';
import { ACCESS_CODE_LENGTH, ACCESS_CODE_VALIDITY_MINUTES } from '../../../domain/limits';
import { useAppStore } from '../../hooks/useAppStore';
import { useCountdown } from '../../hooks/useClock';
import { useCommand } from '../../hooks/useCommand';
import { useLocale } from '../../hooks/useLocale';
import { formatCountdown } from '../../i18n/format';
import type { CodeRequest } from '../../store/types';
import { ClockIcon } from '../../theme/icons';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { TextField } from '../ui/TextField';

type Props = { request: CodeRequest; onVerified?: () => void };

export function CodeEntryForm({ request, onVerified }: Props) {
  const { t } = useTranslation();
  const store = useAppStore();
  const locale = useLocale();
  const [code, setCode] = useState('');
  const resendSeconds = useCountdown(Math.max(request.resendAt, request.lockedUntil ?? 0));
  const lockSeconds = useCountdown(request.lockedUntil);

  const verification = useCommand(async (completeCode: string) => {
    await store.verifyAccessCode(completeCode);
    onVerified?.();
  });
  const resend = useCommand(async () => {
    verification.reset();
    await store.requestAccessCode({ cpf: request.cpf, email: request.email, locale });
    setCode('');
  });
  const errorCode = verification.errorCode ?? resend.errorCode;
  const isComplete = code.length === ACCESS_CODE_LENGTH;

  function handleChangeText(text: string) {
    if (verification.isPending) return;
    // Typing or pasting after a complete, refused code starts a new one.
    const newText = isComplete && text.startsWith(code) ? text.slice(code.length) : text;
    const digits = extractDigits(newText).slice(0, ACCESS_CODE_LENGTH);
    setCode(digits);
    verification.reset();
    if (digits.length === ACCESS_CODE_LENGTH) verification.run(digits);
  }

  return (
    <Column gap="md">
      {lockSeconds > 0 ? (
        <Notice
          tone="warning"
          icon={ClockIcon}
          message={t('access.locked', { time: formatCountdown(lockSeconds) })}
        />
      ) : (
        <>
          <TextField
            prominent
            autoFocus
            label={t('access.code')}
            hint={t('access.codeHint', { minutes: ACCESS_CODE_VALIDITY_MINUTES })}
            error={errorCode && errorCode !== 'code_locked' ? t(`errors.${errorCode}`) : undefined}
            inputMode="numeric"
            autoComplete="one-time-code"
            value={code}
            onChangeText={handleChangeText}
            style={styles.code}
          />
          <Button
            label={t(isComplete ? 'access.verifyCode' : 'access.enterAllDigits')}
            disabled={!isComplete}
            loading={verification.isPending}
            onPress={() => verification.run(code)}
          />
        </>
      )}
      {resendSeconds > secondsInHour && <Notice tone="warning" message={t('access.dailyLimit')} />}
      <Button
        variant="secondary"
        label={
          resendSeconds > 0
            ? t('access.resendIn', { time: formatCountdown(resendSeconds) })
            : t('access.resend')
        }
        disabled={resendSeconds > 0}
        loading={resend.isPending}
        onPress={resend.run}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 8 } });
