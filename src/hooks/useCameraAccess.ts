import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useIsForeground } from './useIsForeground';

export type CameraStatus = 'inactive' | 'active' | 'denied' | 'failed';

/** Asks for the camera on mount, and tracks whether a preview may be mounted. */
export function useCameraAccess() {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  // A permission granted in Settings raises no event, and another app may have released the camera.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      setHasFailed(false);
      void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  function getStatus(): CameraStatus {
    if (permission && !permission.granted) return 'denied';
    if (hasFailed) return 'failed';
    return permission && isFocused && isForeground ? 'active' : 'inactive';
  }

  return {
    status: getStatus(),
    reportFailure: useCallback(() => setHasFailed(true), []),
    retryAccess: () => {
      setHasFailed(false);
      void requestPermission();
    },
  };
}
