import { expect } from '@playwright/test';
import type { Locale } from '../../../domain/fields';
import { createI18n } from '../../../src/i18n';
import type { Phone } from '../support/phone';
import type { TestSite } from '../support/seedSite';
import { findField, findText, pressButton } from './locators';

export type TourContext = {
  phone: Phone;
  site: TestSite;
  locale: Locale;
  /** Called on every screen and state, once it has rendered. */
  inspectScreen: (name: string) => Promise<void>;
};

export function createSteps({ phone: { page }, locale, inspectScreen }: TourContext) {
  const { t } = createI18n(locale);
  return {
    t,
    page,
    press: (key) => pressButton(page, t(key)),
    fill: (key, text: string) => findField(page, t(key)).fill(text),
    async inspect(name: string, expectedText: string) {
      await expect(findText(page, expectedText).last()).toBeVisible();
      await inspectScreen(name);
    },
  };
}
