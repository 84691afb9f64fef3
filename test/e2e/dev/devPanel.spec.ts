import { buildDemoData } from '../../../dev/data/demoData';
import { TEST_PASSWORD } from '../../../dev/data/people';
import { seedDataset } from '../../../dev/data/seedDataset';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

test('dev panel: one click signs in a test login, with or without a password', async ({
  page,
  database,
  auth,
}) => {
  const demoData = buildDemoData(new Date());
  const staff = demoData.logins
    .filter(({ label }) => ['Proctor', 'No password'].includes(label))
    .map(({ member }) => member);
  const isSeeded = (await database.doc(`events/${demoData.events[0].id}`).get()).exists;
  if (!isSeeded) await seedDataset({ database, auth }, { ...demoData, staff });
  const app = page.frameLocator('iframe');
  await page.goto('/');

  for (const { email } of staff) {
    await page.getByRole('button', { name: email }).click();
    await expect(page.getByRole('button', { name: email, pressed: true })).toBeVisible({
      timeout: 60_000,
    });
    await app.getByText('Profile', { exact: true }).click();
    await expect(app.getByText(email)).toBeVisible();
  }

  await page.setViewportSize({ width: 899, height: 700 });
  await expect(page.getByText('Dev panel')).toBeHidden();
  expect(await page.locator('iframe').boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 899,
    height: 700,
  });
});

test('dev panel: a cut network stops listeners and uploads while badges still scan', async ({
  page,
  site,
  database,
}) => {
  const [{ id: assignmentId }] = site.proctor.assignments;
  const checkIn = database.doc(`checkIns/${assignmentId}`);
  const app = page.frameLocator('iframe');
  await page.goto('/');
  await app.getByLabel('Email', { exact: true }).fill(site.proctor.email);
  await app.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await app.getByRole('button', { name: 'Sign in' }).click();
  await app.getByRole('button', { name: 'Check in', exact: true }).click();

  await page.getByRole('button', { name: 'Cut the network' }).click();
  await database
    .doc(`assignments/${assignmentId}`)
    .update({ role: 'other', roleLabel: 'Porteiro' });
  await page.getByRole('button', { name: 'My badge' }).click();
  await expect(app.getByText(/^Offline.*1 record/).first()).toBeVisible();
  await app.locator('body').evaluate(() => window.devControls.store.sendPendingActions());
  expect((await checkIn.get()).exists).toBe(false);
  await expect(app.getByText('Porteiro')).toHaveCount(0);

  await page.getByRole('button', { name: 'Restore the network' }).click();
  await expect
    .poll(async () => (await checkIn.get()).get('scannedCode'))
    .toBe(site.proctor.badgeCode);
  await expect(app.getByText('Porteiro').last()).toBeVisible();
});
