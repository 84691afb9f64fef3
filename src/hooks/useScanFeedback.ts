import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { ActionErrorCode } from '../../domain/actions/results';
import type { IconComponent } from '../theme/icons';

const REFUSAL_VIBRATION_PATTERN_MS = [0, 180, 90, 180];

export type ScanFeedback = {
  tone: 'success' | 'warning' | 'error';
  title: string;
  detail: string;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
};

/** A store, so that a result renders only its subscribers, and in the frame of its record. */
export type ScanFeedbackStore = StoreApi<ScanFeedback | undefined>;

export type ScanFeedbackState = ReturnType<typeof useScanFeedback>;

/** The result of the latest scan. Exam rooms are silent, so it is shown and felt but never heard. */
export function useScanFeedback() {
  const { t } = useTranslation();
  const [store] = useState(() => createStore<ScanFeedback | undefined>(() => undefined));
  const clearFeedback = useCallback(() => store.setState(undefined, true), [store]);

  function showFeedback(feedback: ScanFeedback) {
    if (feedback.tone === 'success') {
      void notificationAsync(NotificationFeedbackType.Success);
    } else {
      void notificationAsync(NotificationFeedbackType.Error);
      // iOS disables haptics, though not the vibration motor, while the camera runs.
      Vibration.vibrate(REFUSAL_VIBRATION_PATTERN_MS);
    }
    store.setState(feedback, true);
  }

  function showRefusal(errorCode: ActionErrorCode | 'storage_failed') {
    showFeedback({ tone: 'error', title: t('reader.notSaved'), detail: t(`errors.${errorCode}`) });
  }

  return { store, showFeedback, showRefusal, clearFeedback };
}
