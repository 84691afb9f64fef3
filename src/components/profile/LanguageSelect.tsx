import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALES, type Locale } from '../../../domain/fields';
import { useAppStore } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { useLocale } from '../../hooks/useLocale';
import { Select } from '../layout/Select';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_NAMES: Record<Locale, string> = { 'pt-BR': 'Português', en: 'English' };
const OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

type Props = { children: (open: () => void, languageName: string) => ReactNode };

export function LanguageSelect({ children }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { run: setLocale } = useCommand(useAppStore().setLocale);
  return (
    <Select label={t('profile.language')} options={OPTIONS} value={locale} onChange={setLocale}>
      {(open) => children(open, LANGUAGE_NAMES[locale])}
    </Select>
  );
}
