import { randomUUID } from 'node:crypto';
import { listMail, waitForAccessCode } from '../support/inbox';
import {
  declareAbsences,
  listSiteRecords,
  openReceiptForm,
  openTeamReader,
  readDocument,
  requestCode,
  saveNewPassword,
  signOut,
  startSession,
  submitPassword,
  typeCode,
} from './flows/appFlows';
import {
  findButton,
  findField,
  findScanResult,
  findTeamRow,
  findText,
  openTab,
  pressButton,
} from './flows/locators';
import { expect, test } from './support/fixtures';
import { seedSite } from './support/seedSite';

const findAssignmentsTitle = (page) =>
  page.getByRole('heading', { name: 'Assignments', exact: true });

async function seedUserWithoutPassword() {
  return (await seedSite({ customize: ({ proctor }) => (proctor.hasPassword = false) })).proctor;
}

test('acceptance 1: an unknown account gets the neutral message and no session', async ({
  page,
  phone,
}) => {
  const email = `${randomUUID()}@sineta.example`;
  await phone.open();
  await requestCode(page, { cpf: '52998224725', email });
  await expect(findText(page, 'If the data matches a registration, a code was sent')).toBeVisible();

  await findField(page, '6-digit code').fill('123456');
  await expect(page.getByRole('alert')).toContainText('Wrong or expired code');
  await phone.open('/assignments');
  await expect(findField(page, '6-digit code')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(await listMail(email)).toEqual([]);
});

test('acceptance 2: a user with no password signs in with the emailed code', async ({
  page,
  phone,
}) => {
  const user = await seedUserWithoutPassword();
  await phone.open();
  await requestCode(page, user);
  await findField(page, '6-digit code').fill(await waitForAccessCode(user.email));
  await expect(findAssignmentsTitle(page)).toBeVisible();
  await expect(page.getByTestId('assignment-card')).toContainText('Morning · Proctor');
});

test('acceptance 3: after creating a password, both password and code sign-in work', async ({
  page,
  phone,
}) => {
  const user = await seedUserWithoutPassword();
  await phone.open();
  await requestCode(page, user);
  await findField(page, '6-digit code').fill(await waitForAccessCode(user.email));
  await saveNewPassword(page, 'domingo2027');
  await expect(findText(page, 'Password saved')).toBeVisible();
  await expect
    .poll(() => readDocument(`staffUsers/${user.id}`))
    .toMatchObject({ hasPassword: true });
  await pressButton(page, 'Done');
  await expect(findButton(page, 'Change password')).toBeVisible();

  await signOut(page);
  await submitPassword(page, user.email, 'domingo2027');
  await expect(findAssignmentsTitle(page)).toBeVisible();

  await signOut(page);
  await requestCode(page, user);
  await findField(page, '6-digit code').fill(await waitForAccessCode(user.email, 1));
  await expect(findAssignmentsTitle(page)).toBeVisible();
});

test('acceptance 4: a user with no confirmed assignment sees the empty state', async ({
  page,
  phone,
}) => {
  const { proctor } = await seedSite({
    shifts: ['morning', 'afternoon'],
    customize: ({ proctor: { assignments } }) => {
      assignments[0].status = 'invited';
      assignments[1].status = 'cancelled';
    },
  });
  await phone.signIn(proctor);
  await expect(findText(page, 'No confirmed assignments yet')).toBeVisible();
});

test("acceptance 5: self check-in takes the user's own badge and no other", async ({
  page,
  phone,
  site,
}) => {
  const { badgeCode, assignments } = site.proctor;
  await phone.signIn(site.proctor);
  await pressButton(page, 'Check in');
  await phone.camera.scan(site.supervisor.badgeCode);
  await expect(findScanResult(page)).toContainText('This badge is not yours');

  await phone.camera.scan(badgeCode);
  await expect(findText(page, /^Sent$/)).toBeVisible();
  const checkIn = await readDocument(`checkIns/${assignments[0].id}`);
  expect(checkIn).toMatchObject({
    assignmentId: assignments[0].id,
    scannedCode: badgeCode,
    source: 'self',
  });
  expect(checkIn.entries).toHaveLength(1);
  await pressButton(page, 'Back');
  await expect(page.getByTestId('assignment-card')).toContainText(
    `Checked in at ${site.formatTime(checkIn.at.toDate())}`,
  );
});

test('acceptance 6: with the camera denied, the reader explains and manual entry works', async ({
  page,
  phone,
  site,
}) => {
  const { badgeCode, assignments } = site.proctor;
  await phone.signIn(site.proctor);
  await phone.camera.setStatus('denied');
  await pressButton(page, 'Check in');
  await expect(findText(page, 'No camera access')).toBeVisible();
  await expect(findButton(page, 'Open settings')).toBeVisible();

  await typeCode(page, ` ${badgeCode.toLowerCase().replaceAll('-', '')} `);
  await expect(findText(page, /^Sent$/)).toBeVisible();
  expect(await readDocument(`checkIns/${assignments[0].id}`)).toMatchObject({
    scannedCode: badgeCode,
  });
});

test('acceptance 7: a supervisor finds a person by CPF and records start and end', async ({
  page,
  phone,
  site,
}) => {
  const { name, cpf, badgeCode, assignments } = site.proctor;
  await phone.signIn(site.supervisor);
  await openTab(page, 'Team');
  await findField(page, 'Name or CPF').fill(cpf.slice(0, 9));
  await expect(page.getByTestId('team-row').filter({ visible: true })).toHaveCount(1);

  await pressButton(page, `Record start: ${name}, Morning`);
  await phone.camera.scan(badgeCode);
  await pressButton(page, 'Done');
  await pressButton(page, `Record end: ${name}, Morning`);
  await phone.camera.scan(badgeCode);
  await pressButton(page, 'Record end anyway');
  await pressButton(page, 'Done');

  await phone.waitUntilSynced();
  const { startAt, endAt, recordedBy } = await readDocument(`workLogs/${assignments[0].id}`);
  expect(recordedBy).toBe(site.supervisor.id);
  expect(endAt.toMillis()).toBeGreaterThan(startAt.toMillis());
  await expect(findTeamRow(page, name)).toContainText(`${name}Morning`);
  await expect(findTeamRow(page, name)).toContainText(
    `Start ${site.formatTime(startAt.toDate())} · End ${site.formatTime(endAt.toDate())}`,
  );
});

test('acceptance 8: an end with no start is refused', async ({ page, phone, site }) => {
  await phone.signIn(site.supervisor);
  await openTeamReader(page, 'End');
  await phone.camera.scan(site.proctor.badgeCode);
  await expect(findScanResult(page)).toContainText(
    `Record a start for ${site.proctor.name} on this shift first.`,
  );
  await phone.waitUntilSynced();
  expect(await listSiteRecords('workLogs', site.site.id)).toEqual([]);
});

test('acceptance 9: a duplicate absence is flagged and not counted', async ({
  page,
  phone,
  site,
}) => {
  await phone.signIn(site.roomSupervisor);
  await declareAbsences(page, 3);
  for (const code of ['A', 'B', 'A']) await phone.camera.scan(code);
  await expect(findScanResult(page)).toHaveText('Duplicate codeA is no. 1. Scan ignored.');
  await expect(findText(page, '2 of 3')).toBeVisible();

  await pressButton(page, 'Close reader');
  await expect(findButton(page, 'Submit')).toBeDisabled();
  await pressButton(page, 'Continue scanning');
  await phone.camera.scan('C');
  await pressButton(page, 'Submit');
  await expect(findText(page, /^Sent$/)).toBeVisible();
  expect(await readDocument(`absenceReports/${site.room.id}_morning`)).toMatchObject({
    status: 'submitted',
    declaredCount: 3,
    codes: ['A', 'B', 'C'],
    submittedBy: site.roomSupervisor.id,
  });
});

test('acceptance 10: a discrepancy cannot be saved without notes', async ({
  page,
  phone,
  site,
}) => {
  await phone.signIn(site.supervisor);
  await openReceiptForm(page);
  await findField(page, 'Number of envelopes').fill('2');
  await findField(page, 'Delivered by').fill('Rita Moura');
  await page.getByRole('switch', { name: 'There is a discrepancy' }).click();
  await pressButton(page, 'Save receipt');
  await expect(page.getByRole('alert')).toHaveText('Describe the discrepancy.');
  expect(await listSiteRecords('envelopeReceipts', site.site.id)).toEqual([]);

  await findField(page, 'Notes (required)').fill('One seal was broken');
  await pressButton(page, 'Save receipt');
  await expect(findText(page, /^Sent$/)).toBeVisible();
  expect(await readDocument(`envelopeReceipts/${site.room.id}_morning`)).toMatchObject({
    envelopeCount: 2,
    deliveredBy: 'Rita Moura',
    discrepancy: true,
    notes: 'One seal was broken',
    receivedBy: site.supervisor.id,
  });
});

test('acceptance 11: an anonymous complaint has a reference and no staff id', async ({
  page,
  phone,
  site,
  database,
}) => {
  const text = `No drinking water on the second floor (${randomUUID()})`;
  await phone.signIn(site.proctor);
  await openTab(page, 'Profile');
  await pressButton(page, 'Complaint');
  await pressButton(page, /^Category/);
  await page.getByRole('radio', { name: 'Meals and working conditions' }).click();
  await findField(page, 'What happened?').fill(text);
  await page.getByRole('switch', { name: 'Send anonymously' }).click();
  const request = page.waitForRequest(
    (candidate) => candidate.url().endsWith('/sendComplaint') && candidate.method() === 'POST',
  );
  await pressButton(page, 'Send complaint');

  const reference = await page.getByTestId('complaint-reference').textContent();
  const { docs } = await database.collection('complaints').where('text', '==', text).get();
  expect(docs.map((document) => document.data())).toMatchObject([
    { reference, category: 'working_conditions', anonymous: true },
  ]);
  expect(docs[0].data()).not.toHaveProperty('staffId');
  expect((await request).postData()).not.toContain(site.proctor.id);
});

test('acceptance 12: an offline check-in is queued and syncs with its device time', async ({
  page,
  phone,
  site,
}) => {
  const documentPath = `checkIns/${site.proctor.assignments[0].id}`;
  const deviceTime = new Date(Date.now() - 120_000);
  await startSession(phone, site.proctor);
  await phone.setOffline(true);
  await pressButton(page, 'Check in');
  await page.clock.setFixedTime(deviceTime);
  await phone.camera.scan(site.proctor.badgeCode);
  await expect(findButton(page, 'Offline · 1 record waiting to be sent')).toBeVisible();
  await expect(findText(page, 'Saved on this phone')).toBeVisible();
  expect(await readDocument(documentPath)).toBeUndefined();

  await page.clock.setSystemTime(new Date());
  await phone.setOffline(false);
  await expect(findText(page, /^Sent$/)).toBeVisible();
  await expect(findText(page, /^Offline/)).toHaveCount(0);
  expect((await readDocument(documentPath)).at.toDate()).toEqual(deviceTime);
});
