import { addMinutes } from 'date-fns/addMinutes';
import { TEST_PASSWORD } from '../../dev/data/people';
import { waitForAccessCode, waitForMail } from '../support/inbox';
import {
  listSiteRecords,
  openTeamReader,
  requestCode,
  requireRecentLogin,
  saveNewPassword,
  signOut,
  startSession,
  submitPassword,
} from './flows/appFlows';
import {
  chooseOption,
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
} from './flows/locators';
import { expect, test } from './support/fixtures';

test('the email carries over to Code Request, and the CPF field masks without moving the caret', async ({
  page,
  phone,
}) => {
  await phone.open();
  await findField(page, 'Email').fill('ana@sineta.example');
  await pressButton(page, 'Use access code');
  await expect(findField(page, 'Registered email')).toHaveValue('ana@sineta.example');

  const cpfField = findField(page, 'CPF');
  await cpfField.pressSequentially('52224725');
  for (let index = 0; index < 8; index += 1) await cpfField.press('ArrowLeft');
  await page.keyboard.type('998');
  await expect(cpfField).toHaveValue('529.982.247-25');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('7');
  await expect(cpfField).toHaveValue('529.972.247-25');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toHaveText('Invalid CPF. Check the 11 digits.');

  await cpfField.fill('529 982 247/25');
  await expect(cpfField).toHaveValue('529.982.247-25');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Code Entry survives a process kill, counts down to resend, and takes a pasted code', async ({
  page,
  phone,
  site,
}) => {
  const { cpf, email } = site.proctor;
  await phone.open();
  await requestCode(page, { cpf, email: ` ${email.toUpperCase()} ` });
  const code = await waitForAccessCode(email);

  await phone.open();
  await expect(findButton(page, /^Resend code in [01]:\d\d$/)).toBeDisabled();
  await page.clock.setSystemTime(addMinutes(new Date(), 1));
  await expect(findButton(page, 'Resend code')).toBeEnabled();
  await findField(page, '6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(findButton(page, 'Check in')).toBeVisible();
});

test('five wrong codes show the lock countdown, and the password still works', async ({
  page,
  phone,
  site,
}) => {
  await phone.open();
  await requestCode(page, site.proctor);
  const code = await waitForAccessCode(site.proctor.email);
  const wrongCodes = ['000001', '000002', '000003', '000004', '000005', '000006'].filter(
    (item) => item !== code,
  );
  for (const wrongCode of wrongCodes.slice(0, 4)) {
    await findField(page, '6-digit code').pressSequentially(wrongCode);
    await expect(page.getByRole('alert')).toContainText('Wrong or expired code');
  }
  await findField(page, '6-digit code').fill(wrongCodes[4]);
  await expect(findText(page, /Try again in 1[45]:\d\d/)).toBeVisible();

  await pressButton(page, 'Back');
  await page.evaluate(() => history.back());
  await pressButton(page, 'Use access code');
  await expect(findField(page, 'CPF')).toHaveValue('');
  await pressButton(page, 'Back');
  await submitPassword(page, site.proctor.email, TEST_PASSWORD);
  await expect(findButton(page, 'Check in')).toBeVisible();
});

test('sign-in stops offline, and reads the same for a wrong email and a wrong password', async ({
  page,
  phone,
  site,
}) => {
  await phone.open();
  for (const [email, password] of [
    ['nobody@sineta.example', TEST_PASSWORD],
    [site.proctor.email, 'wrong1234'],
  ]) {
    await phone.setOffline(true);
    await submitPassword(page, email, password);
    await expect(page.getByRole('alert')).toHaveText('You are offline. Connect and try again.');
    await phone.setOffline(false);
    await expect(findText(page, /^Offline$/)).toHaveCount(0);
    await pressButton(page, 'Sign in');
    await expect(page.getByRole('alert')).toContainText('Wrong email or password.');
  }
});

test('an account with no staff user gets no session', async ({ page, phone, site, auth }) => {
  const email = `outsider.${site.proctor.email}`;
  await auth.createUser({ email, password: TEST_PASSWORD });
  await phone.open();
  await submitPassword(page, email, TEST_PASSWORD);
  await expect(page.getByRole('alert')).toContainText('no active staff registration');
});

test('a demand for a recent login is met with a code on the same screen, and the queue survives', async ({
  page,
  phone,
  site,
}) => {
  const { email, badgeCode } = site.proctor;
  await startSession(phone, site.proctor);
  await page.route('**/syncActions', (route) => route.abort());
  await pressButton(page, 'Check in');
  await phone.camera.scan(badgeCode);
  await expect(findText(page, 'Saved on this phone')).toBeVisible();

  await requireRecentLogin(page);
  await saveNewPassword(page, 'another2027');
  await expect(findText(page, `we sent a code to ${email}`)).toBeVisible();
  await findField(page, '6-digit code').fill(await waitForAccessCode(email));
  await pressButton(page, 'Done');
  await expect(findButton(page, /^Uploads/)).toContainText('1 waiting');

  await page.unroute('**/syncActions');
  await phone.setAppVisible(false);
  await phone.setAppVisible(true);
  await phone.waitUntilSynced();
  expect(await listSiteRecords('checkIns', site.site.id)).toHaveLength(1);
  await signOut(page);
  await submitPassword(page, email, 'another2027');
  await expect(findText(page, 'Checked in at')).toBeVisible();
});

test('password rules are shown as they are met', async ({ page, phone, site }) => {
  await phone.signIn(site.proctor);
  await openTab(page, 'Profile');
  await pressButton(page, 'Change password');
  await findField(page, 'New password').fill('abc');
  await expect(page.getByRole('listitem', { name: ': met' })).toHaveText(['A letter']);
  await findField(page, 'New password').fill('abcdefg1');
  await expect(page.getByRole('listitem', { name: ': met' })).toHaveCount(3);
  await pressButton(page, 'Save password');
  await expect(page.getByRole('alert')).toHaveText('The two passwords must match.');
});

test('device storage holds no plaintext; sign-out warns of unsent records and leaves nothing to the next user', async ({
  page,
  phone,
  site,
}) => {
  const { supervisor, proctor } = site;
  const readStorage = () =>
    page.evaluate(() =>
      Object.entries(localStorage).filter(([key]) => !key.startsWith('dev-secure-storage:')),
    );
  const signInResponse = page.waitForResponse(
    (response) =>
      /signInWithPassword/.test(response.url()) && response.request().method() === 'POST',
  );
  await startSession(phone, supervisor);
  const { idToken, refreshToken } = await (await signInResponse).json();
  await phone.setOffline(true);
  await openTeamReader(page);
  for (const { badgeCode } of site.proctors) await phone.camera.scan(badgeCode);
  await expect(findText(page, '3 of 4 started')).toBeVisible();
  await pressButton(page, 'Close reader');

  const rawStorage = JSON.stringify(await readStorage());
  expect((await readStorage()).length).toBeGreaterThan(3);
  for (const secret of [
    idToken,
    refreshToken,
    supervisor.email,
    proctor.name,
    proctor.cpf,
    proctor.badgeCode,
  ]) {
    expect(rawStorage).not.toContain(secret);
  }

  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('3 records have not been sent');
  await pressButton(page, 'Erase and sign out');
  await expect(findField(page, 'Email')).toHaveValue('');
  await expect
    .poll(async () => JSON.stringify(await readStorage()))
    .not.toContain(supervisor.authId);

  await phone.setOffline(false);
  await expect(findText(page, /^Offline$/)).toHaveCount(0);
  await startSession(phone, site.coordinator);
  await openTab(page, 'Profile');
  await pressButton(page, 'Uploads');
  await expect(findText(page, 'Nothing waiting to be sent')).toBeVisible();
  expect(await listSiteRecords('workLogs', site.site.id)).toEqual([]);
});

test('deactivation signs the open app out with an explanation', async ({
  page,
  phone,
  site,
  database,
}) => {
  await startSession(phone, site.proctor);
  await database.doc(`staffUsers/${site.proctor.id}`).update({ active: false });
  await expect(findText(page, 'The organiser has deactivated your access')).toBeVisible();
});

test.describe('on a phone set to Spanish', () => {
  test.use({ locale: 'es-AR' });

  test('the app and its mail are in Portuguese, and a switch to English outlives a restart', async ({
    page,
    phone,
    site,
  }) => {
    await phone.open();
    await pressButton(page, 'Usar código de acesso');
    await findField(page, 'CPF').fill(site.proctor.cpf);
    await findField(page, 'E-mail cadastrado').fill(site.proctor.email);
    await pressButton(page, 'Enviar código');
    expect((await waitForMail(site.proctor.email)).text).toContain('10 minutos');

    await pressButton(page, 'Corrigir CPF ou e-mail');
    await pressButton(page, 'Voltar');
    await pressButton(page, 'Idioma: Português');
    await chooseOption(page, 'English');
    await expect(findButton(page, 'Use access code')).toBeVisible();
    await phone.open();
    await expect(findButton(page, 'Use access code')).toBeVisible();
  });
});
