import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { createI18n } from '../../i18n';

type Props = { children: ReactNode };

export function LocaleProvider({ children }: Props) {
  const locale = useLocale();
  const i18n = useMemo(() => createI18n(locale), [locale]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
