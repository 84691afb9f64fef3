import { LOCALES } from '../../domain/fields';
import { LONG_NAME_SITE, SCREEN_TOURS } from '../../test/e2e/flows/screenTour';
import { test } from '../../test/e2e/support/fixtures';
import { seedSite } from '../../test/e2e/support/seedSite';

const README_SCREENS = ['assignments', 'team', 'reader-team', 'reader-absence-duplicate'];
const README_SITE = {
  roomCount: 8,
  supervisorCount: 2,
  proctorCount: 13,
  shifts: ['morning', 'afternoon'],
};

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
        site: await seedSite(README_SITE),
        locale: 'pt-BR',
        async inspectScreen(name) {
          const directory = README_SCREENS.includes(name)
            ? 'docs/images'
            : '.cache/screenshots/typical';
          await page.screenshot({ path: `${directory}/${name}.png`, animations: 'disabled' });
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
              // Lists and the camera preview lay themselves out again a few frames after a resize.
              await page.waitForTimeout(300);
              await page.screenshot({
                path: `.cache/screenshots/${locale}-${viewport.width}/${name}.png`,
                animations: 'disabled',
              });
            }
          },
        });
      });
    }
  });
}
