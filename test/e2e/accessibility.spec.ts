import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { LONG_NAME_SITE, SCREEN_TOURS } from './flows/screenTour';
import { expect, test } from './support/fixtures';
import { seedSite } from './support/seedSite';

const VARIANTS = [
  { locale: 'pt-BR', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { locale: 'en', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
] as const;

/** Lists controls under 48 points, and text that extends past the window's sides. */
function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const listVisible = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (element) =>
          element.checkVisibility({ opacityProperty: true }) &&
          !element.closest('[aria-hidden=true]'),
      );
    const smallControls = listVisible('button, [role=radio], [role=checkbox], [role=tab]').filter(
      (element) => Math.min(element.offsetWidth, element.offsetHeight) < 48,
    );
    const overflowingText = listVisible('[dir=auto]').filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || right > document.documentElement.clientWidth;
    });
    return [
      ...smallControls.map(
        (element) => `Small target: ${element.ariaLabel ?? element.textContent}`,
      ),
      ...overflowingText.map((element) => `Overflow: ${element.textContent}`),
    ];
  });
}

for (const variant of VARIANTS) {
  test.describe(`${variant.locale}, ${variant.colorScheme}, ${variant.viewport.width} points wide`, () => {
    test.use(variant);

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(`no axe violation, small target or overflow in ${tourName}`, async ({ page, phone }) => {
        test.slow();
        await runTour({
          phone,
          site: await seedSite(LONG_NAME_SITE),
          locale: variant.locale,
          async inspectScreen(screenName) {
            await page.waitForFunction(() =>
              document
                .getAnimations()
                .every(({ effect }) => effect.getTiming().iterations === Infinity),
            );
            const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
            const axeFaults = violations.flatMap(({ id, nodes }) =>
              nodes.map(({ html }) => `${id}: ${html}`),
            );
            expect.soft([...axeFaults, ...(await listLayoutFaults(page))], screenName).toEqual([]);
          },
        });
      });
    }
  });
}
