import { useLocales } from 'expo-localization';
import type { Locale } from '../../domain/fields';
import { useAppState } from './useAppStore';

/** The user's choice; without one, Brazilian Portuguese unless the device is set to English. */
export function useLocale(): Locale {
  const [deviceLocale] = useLocales();
  const chosenLocale = useAppState((state) => state.locale);
  return chosenLocale ?? (deviceLocale.languageCode === 'en' ? 'en' : 'pt-BR');
}
