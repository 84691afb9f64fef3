import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import {
  listSiteRecords,
  openReceiptForm,
  openTeamReader,
  readDocument,
  startSession,
} from './flows/appFlows';
import {
  findButton,
  findField,
  findScanResult,
  findText,
  openTab,
  pressButton,
} from './flows/locators';
import { expect, test } from './support/fixtures';

test('work continues across a restart with no backend, and syncs without a tap at the original times', async ({
  page,
  phone,
  site,
}) => {
  const [first, second] = site.proctors;
  const scanTimes = [addMinutes(new Date(), -3), addMinutes(new Date(), -2)];
  await phone.signIn(site.supervisor);
  await expect(findText(page, 'Ready offline')).toBeVisible();
  await expect(findText(page, /^Updated .* at \d\d:\d\d$/)).toBeVisible();
  await phone.setBackendStatus('refusing');

  for (const [index, member] of [first, second].entries()) {
    await openTeamReader(page);
    await page.clock.setFixedTime(scanTimes[index]);
    await phone.camera.scan(member.badgeCode);
    await expect(findText(page, `${index + 1} of 4 started`)).toBeVisible();
    await page.clock.setSystemTime(new Date());
    await phone.open();
  }
  await expect(findText(page, 'Open Sineta again where there is signal')).toBeVisible();
  for (const tabName of ['Team', 'Rooms']) {
    await openTab(page, tabName);
    await expect(
      page.getByRole('main').getByText(/^Last updated .* Records from other phones may be missing/),
    ).toBeVisible();
  }
  await pressButton(page, 'Offline · 2 records waiting to be sent');
  await expect(findText(page, `Start of work · ${first.name}`)).toBeVisible();
  await pressButton(page, 'Send now');
  await expect(page.getByRole('alert')).toContainText('Not everything could be sent yet');

  await phone.setOffline(true);
  await phone.setBackendStatus('reachable');
  await phone.setOffline(false);
  await expect(findText(page, /^Sent$/)).toHaveCount(2);
  for (const [index, { assignments }] of [first, second].entries()) {
    expect((await readDocument(`workLogs/${assignments[0].id}`)).startAt.toDate()).toEqual(
      scanTimes[index],
    );
  }
});

test('a cold start with an expired token, on a network that answers nothing, opens every tab', async ({
  page,
  phone,
  site,
}) => {
  await startSession(phone, site.coordinator);
  await phone.setBackendStatus('unresponsive');
  await page.clock.setSystemTime(addHours(new Date(), 2));
  await phone.open();

  await pressButton(page, 'Check in');
  await phone.camera.scan(site.coordinator.badgeCode);
  await expect(findText(page, 'Saved on this phone')).toBeVisible();
  await openTeamReader(page);
  await phone.camera.scan(site.proctor.badgeCode);
  await pressButton(page, `Undo: ${site.proctor.name}`);
  await expect(page.getByRole('dialog')).toContainText('Offline · 2 records waiting', {
    timeout: 60_000,
  });
  await pressButton(page, 'Close');
  await pressButton(page, 'Close reader');
  await openReceiptForm(page);
  await findField(page, 'Number of envelopes').fill('1');
  await findField(page, 'Delivered by').fill('Rita Moura');
  await pressButton(page, 'Save receipt');
  await expect(findButton(page, 'Offline · 3 records waiting to be sent')).toBeVisible();
});

test("a cancelled assignment disappears, and its queued check-in's rejection stays until dismissed", async ({
  page,
  phone,
  site,
  database,
}) => {
  const { id, badgeCode, assignments } = site.proctor;
  const banner = findButton(page, '1 record was not accepted. See why');
  await startSession(phone, site.proctor);
  await phone.setOffline(true);
  await pressButton(page, 'Check in');
  await phone.camera.scan(badgeCode);
  await expect(findText(page, 'Saved on this phone')).toBeVisible();
  await database.doc(`assignments/${assignments[0].id}`).update({ status: 'cancelled' });

  await openTab(page, 'Profile');
  await phone.setOffline(false);
  await expect(banner).toBeVisible();
  await phone.open();
  await expect(findText(page, 'No confirmed assignments yet')).toBeVisible();
  await banner.click();
  await expect(findText(page, 'The assignment was cancelled')).toBeVisible();
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Back');
  await expect(banner).toHaveCount(0);

  const { docs } = await database.collection('actionLog').where('staffId', '==', id).get();
  expect(docs.map((document) => document.data())).toMatchObject([
    { status: 'rejected', errorCode: 'assignment_not_confirmed' },
  ]);
});

test('a scan that cannot be stored is reported as not saved, and works once there is space', async ({
  page,
  phone,
  site,
}) => {
  const [first, second] = site.proctors;
  await startSession(phone, site.supervisor);
  await openTeamReader(page);
  await page.evaluate(() => {
    window.originalSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await phone.camera.scan(first.badgeCode);
  await expect(findScanResult(page)).toContainText(
    'Scan not savedIt could not be saved on this phone',
  );
  await expect(findText(page, '0 of 4 started')).toBeVisible();

  await page.evaluate(() => void (Storage.prototype.setItem = window.originalSetItem));
  await phone.camera.scan(second.badgeCode);
  await expect
    .poll(() => listSiteRecords('workLogs', site.site.id))
    .toMatchObject([{ staffId: second.id }]);
});

test('a wrong clock is reported before the first scan', async ({ page, phone, site }) => {
  await page.clock.setSystemTime(addMinutes(new Date(), -10));
  await phone.signIn(site.proctor);
  await expect(findText(page, "This phone's clock is wrong")).toBeVisible();
});

test('a rendering error offers a restart and keeps the queue', async ({ page, phone, site }) => {
  await startSession(phone, site.proctor);
  await phone.setOffline(true);
  await pressButton(page, 'Check in');
  await phone.camera.scan(site.proctor.badgeCode);
  await expect(findText(page, 'Saved on this phone')).toBeVisible();

  const setUserName = (name) =>
    page.evaluate((value) => {
      const { state } = window.devControls.store;
      const { session } = state.getState();
      state.setState({ session: { ...session, staffUser: { ...session.staffUser, name: value } } });
    }, name);
  await setUserName(null);
  await expect(findText(page, 'Your records are still saved on this phone')).toBeVisible();
  await setUserName(site.proctor.name);
  await pressButton(page, 'Restart the app');
  await expect(findButton(page, 'Offline · 1 record waiting to be sent')).toBeVisible();
});

test('a damaged queue entry is reported, and the others are sent', async ({
  page,
  phone,
  site,
}) => {
  const [first, second] = site.proctors;
  await startSession(phone, site.supervisor);
  await phone.setBackendStatus('refusing');
  await openTeamReader(page);
  for (const { badgeCode } of [first, second]) await phone.camera.scan(badgeCode);
  await expect(findText(page, '2 of 4 started')).toBeVisible();
  await page.evaluate(() => {
    const [firstKey] = Object.keys(localStorage)
      .filter((key) => key.includes('/queue/'))
      .sort();
    localStorage.setItem(firstKey, localStorage.getItem(firstKey).slice(0, -8));
  });

  await phone.open();
  await phone.setBackendStatus('reachable');
  await pressButton(page, /was not accepted/);
  await expect(findText(page, '1 record saved on this phone is damaged')).toBeVisible();
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Back');
  await expect(findButton(page, /was not accepted/)).toHaveCount(0);
  await expect
    .poll(() => listSiteRecords('workLogs', site.site.id))
    .toMatchObject([{ staffId: second.id }]);
});
