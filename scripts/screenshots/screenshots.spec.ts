import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { LOCALES } from '../../domain/fields';
import { LONG_NAME_SITE, SCREEN_TOURS } from '../../test/e2e/flows/screenTour';
import { test } from '../../test/e2e/support/fixtures';
import { seedSite } from '../../test/e2e/support/seedSite';

const README_SCREENS = ['assignments', 'team', 'reader-team', 'reader-absence-duplicate'];

/** Gives the site the UTC offset at which it is 06:15 now, so that the images show an exam morning. */
function seedReadmeSite() {
  const now = startOfMinute(new Date());
  const offsetMinutes = 6 * 60 + 15 - (now.getUTCHours() * 60 + now.getUTCMinutes());
  return seedSite({
    roomCount: 8,
    supervisorCount: 2,
    proctorCount: 13,
    shifts: ['morning', 'afternoon'],
    arrivalTime: addMinutes(now, 15),
    utcOffsetMinutes: offsetMinutes < -720 ? offsetMinutes + 1440 : offsetMinutes,
    customize({ event, site }) {
      event.title = 'Concurso Municipal';
      site.school = 'E. E. Cecília Meireles';
    },
  });
}

/** Imitates a 200% system font scale, without the lower caps that some headers have on a phone. */
async function enlargeText(page: Page) {
  const content = await page.evaluate(() =>
    [...document.styleSheets]
      .flatMap((sheet) => [...sheet.cssRules])
      .map((rule) => rule.cssText)
      .filter((text) => /^\.r-\S+ \{ (font-size|line-height): \d+px/.test(text))
      .map((text) => `:is(main, [role=dialog]) ${text.replace(/(\d+)px/, 'calc($1px * 2)')}`)
      .join('\n'),
  );
  return page.addStyleTag({ content });
}

async function captureScreen(page: Page, directory: string, name: string) {
  // Lists and the camera preview lay themselves out again a few frames after a resize.
  await page.waitForTimeout(300);
  await page.screenshot({ path: `${directory}/${name}.png`, animations: 'disabled' });
}

/** The default size comes last, so that the tour continues in it. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

test.describe('README images, written to docs/images', () => {
  test.use({ locale: 'pt-BR', deviceScaleFactor: 2 });

  for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
    test(tourName, async ({ page, phone }) => {
      await runTour({
        phone,
        site: await seedReadmeSite(),
        locale: 'pt-BR',
        async inspectScreen(name) {
          const directory = README_SCREENS.includes(name)
            ? 'docs/images'
            : '.cache/screenshots/typical';
          await captureScreen(page, directory, name);
        },
      });
    });
  }
});

for (const locale of LOCALES) {
  test.describe(`every screen with long names in ${locale}, written to .cache/screenshots`, () => {
    test.use({ locale, colorScheme: locale === 'en' ? 'dark' : 'light' });

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(tourName, async ({ page, phone }) => {
        await runTour({
          phone,
          site: await seedSite(LONG_NAME_SITE),
          locale,
          async inspectScreen(name) {
            for (const viewport of VIEWPORTS) {
              await page.setViewportSize(viewport);
              await captureScreen(page, `.cache/screenshots/${locale}-${viewport.width}`, name);
            }
            const largeTextStyle = await enlargeText(page);
            await captureScreen(page, `.cache/screenshots/${locale}-large-text`, name);
            await largeTextStyle.evaluate((element) => element.remove());
          },
        });
      });
    }
  });
}
