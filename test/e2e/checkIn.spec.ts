import { addHours } from 'date-fns/addHours';
import { listSiteRecords, openTeamReader, startSession } from './flows/appFlows';
import { findButton, findScanResult, findText, pressButton } from './flows/locators';
import { expect, test } from './support/fixtures';
import { seedSite } from './support/seedSite';

test.describe('on a phone in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("the card shows a UTC-5 site's times, and its button follows both edges of the window", async ({
    page,
    phone,
  }) => {
    const date = addHours(new Date(), 72).toISOString().slice(0, 10);
    const atSite = (time: string) => new Date(`${date}T${time}-05:00`);
    const { proctor, supervisor, event, site, room } = await seedSite({
      utcOffsetMinutes: -300,
      schedule: {
        date,
        shifts: [{ shift: 'morning', arrivalTime: atSite('06:30:00'), endsAt: atSite('13:00:00') }],
      },
    });
    await startSession(phone, proctor);
    await phone.setOffline(true);
    const card = page.getByTestId('assignment-card');
    for (const text of [
      event.title,
      site.school,
      site.city,
      supervisor.name,
      'Arrive at06:30',
      `Building${room.building}`,
      `Floor${room.floor}`,
      'Room101',
    ]) {
      await expect(card).toContainText(text);
    }

    await page.clock.setFixedTime(atSite('03:29:59'));
    await expect(findButton(card, 'Check-in opens today at 03:30')).toBeDisabled();
    await page.clock.setFixedTime(atSite('03:30:00'));
    await expect(findButton(card, 'Check in')).toBeEnabled();
    await page.clock.setFixedTime(atSite('13:00:10'));
    await expect(findButton(card, 'Check-in has closed')).toBeDisabled();
    await page.clock.setFixedTime(atSite('13:00:00'));
    await pressButton(card, 'Check in');
    await phone.camera.scan(proctor.badgeCode);
    await expect(findText(page, 'Checked in at 13:00')).toBeVisible();
  });
});

test('one badge on both shifts checks in only the chosen assignment', async ({ page, phone }) => {
  const { site, proctor } = await seedSite({
    shifts: ['morning', 'afternoon'],
    arrivalTime: addHours(new Date(), -4),
  });
  await phone.signIn(proctor);
  await pressButton(
    page.getByTestId('assignment-card').filter({ hasText: 'Afternoon' }),
    'Check in',
  );
  await phone.camera.scan(proctor.badgeCode);
  await expect(findText(page, /^Sent$/)).toBeVisible();
  expect(await listSiteRecords('checkIns', site.id)).toMatchObject([{ shift: 'afternoon' }]);
});

test('a second check-in shows the existing time and its author, and the detail shows the start', async ({
  page,
  phone,
  openPhone,
  site,
}) => {
  const { proctor, supervisor } = site;
  await phone.signIn(proctor);
  await pressButton(page, 'Check in');

  const supervisorPhone = await openPhone();
  await supervisorPhone.signIn(supervisor);
  await openTeamReader(supervisorPhone.page);
  await supervisorPhone.camera.scan(proctor.badgeCode);
  await page.waitForFunction(
    () => window.devControls.store.state.getState().data.checkIns.size === 1,
  );
  const [checkIn] = await listSiteRecords('checkIns', site.site.id);
  const time = site.formatTime(checkIn.at.toDate());

  await phone.camera.scan(proctor.badgeCode);
  await expect(findScanResult(page)).toHaveText(
    `You are already checked inRecorded at ${time} by ${supervisor.name}`,
  );
  await pressButton(page, 'Close reader');
  await pressButton(page, /Morning · Proctor/);
  await expect(findText(page, `Start at ${time}`)).toBeVisible();
});

test('a past assignment is hidden until asked for', async ({ page, phone }) => {
  const { proctor } = await seedSite({ arrivalTime: addHours(new Date(), -24 * 40) });
  await phone.signIn(proctor);
  await expect(findText(page, 'No confirmed assignments yet')).toBeVisible();
  await pressButton(page, 'Show past assignments');
  await expect(findButton(page, 'Check-in has closed')).toBeDisabled();
});
