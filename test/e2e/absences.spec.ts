import { declareAbsences, readDocument, startSession } from './flows/appFlows';
import {
  findButton,
  findField,
  findScanResult,
  findText,
  openTab,
  pressButton,
} from './flows/locators';
import { expect, test } from './support/fixtures';

const findCountField = (page) => findField(page, 'How many candidates are absent?');

async function changeCount(page, count: number) {
  await pressButton(page, 'Change count');
  await findCountField(page).fill(String(count));
  await pressButton(page, 'Save count');
}

test('the count starts empty, stays within capacity, asks above the expected number, and submits 0 directly', async ({
  page,
  phone,
  site,
}) => {
  await phone.signIn(site.roomSupervisor);
  await openTab(page, 'Rooms');
  await pressButton(page, 'Report absences');
  await expect(page.getByRole('heading', { name: 'Room 101 · Morning' })).toBeVisible();
  await expect(findCountField(page)).toHaveValue('');
  await pressButton(page, 'Scan their badges');
  await expect(page.getByRole('alert')).toHaveText('Enter the count, in digits only.');
  await findCountField(page).fill('41');
  await expect(page.getByRole('alert')).toHaveText("That is more than the room's capacity.");

  await findCountField(page).fill('40');
  await pressButton(page, 'Scan their badges');
  await expect(page.getByRole('dialog')).toContainText(
    `Expected in this room: ${site.room.expectedCandidates}`,
  );
  await pressButton(page, 'Correct the count');
  await findCountField(page).fill('0');
  await pressButton(page, 'Submit: no absences');
  await expect(findText(page, /^Sent$/)).toBeVisible();
  expect(await readDocument(`absenceReports/${site.room.id}_morning`)).toMatchObject({
    status: 'submitted',
    declaredCount: 0,
    codes: [],
  });
  expect(await phone.camera.countRequests()).toBe(0);
});

test('a duplicate vibrates; codes and count are editable until Submit, and not afterwards', async ({
  page,
  phone,
  site,
}) => {
  await phone.signIn(site.roomSupervisor);
  await declareAbsences(page, 3);
  await page.evaluate(
    () => (navigator.vibrate = (pattern) => Boolean((window.lastVibration = pattern))),
  );
  for (const code of ['A', 'B', 'A']) await phone.camera.scan(code);
  await expect(findScanResult(page).locator('..')).toHaveCSS(
    'background-color',
    'rgb(180, 35, 24)',
  );
  expect(await page.evaluate(() => window.lastVibration)).toEqual([0, 180, 90, 180]);
  await phone.camera.scan('C');

  await changeCount(page, 2);
  await expect(findText(page, 'Remove 1 badge to submit.')).toBeVisible();
  await expect(findButton(page, 'Submit')).toBeDisabled();
  await pressButton(page, 'Remove: 2. B');
  await expect(findButton(page, 'Submit')).toBeEnabled();
  await changeCount(page, 3);
  await phone.camera.scan('D');

  const expectedCount = site.room.expectedCandidates;
  await expect(page.getByTestId('attendance-totals')).toHaveText(
    `${expectedCount - 3}Present+3Absent=${expectedCount}Expected`,
  );
  await pressButton(page, 'Submit');
  await expect(findText(page, /^Sent$/)).toBeVisible();
  await expect(findButton(page, /^(Remove|Change count|Submit)/)).toHaveCount(0);
  expect((await readDocument(`absenceReports/${site.room.id}_morning`)).codes).toEqual([
    'A',
    'C',
    'D',
  ]);
});

test('a draft resumes after a process kill, and once synced on another phone; supervisors see its progress', async ({
  page,
  phone,
  openPhone,
  site,
}) => {
  await startSession(phone, site.roomSupervisor);
  await phone.setBackendStatus('refusing');
  await declareAbsences(page, 7);
  for (const code of ['A', 'B', 'C', 'D', 'E']) await phone.camera.scan(code);
  await expect(findText(page, '5 of 7')).toBeVisible();

  await phone.open();
  await openTab(page, 'Rooms');
  await pressButton(page, 'Continue absence report');
  await expect(findText(page, '5 of 7')).toBeVisible();
  await phone.setBackendStatus('reachable');
  await expect(findText(page, 'Draft saved and visible to supervisors')).toBeVisible({
    timeout: 60_000,
  });

  const supervisorPhone = await openPhone();
  await supervisorPhone.signIn(site.supervisor);
  await openTab(supervisorPhone.page, 'Rooms');
  await expect(supervisorPhone.page.getByTestId('room-card')).toContainText('Scanning 5 of 7');

  const secondPhone = await openPhone();
  await secondPhone.signIn(site.roomSupervisor);
  await openTab(secondPhone.page, 'Rooms');
  await pressButton(secondPhone.page, 'Continue absence report');
  await pressButton(secondPhone.page, 'Continue scanning');
  for (const code of ['F', 'G']) await secondPhone.camera.scan(code);
  await pressButton(secondPhone.page, 'Submit');
  await expect(supervisorPhone.page.getByTestId('room-card')).toContainText('7 absent');
});
