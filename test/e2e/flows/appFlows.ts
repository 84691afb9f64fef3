import { expect, type Page } from '@playwright/test';
import type { StaffIdentity } from '../../../domain/callables';
import { getAdminClients } from '../../support/adminClients';
import type { Phone } from '../support/phone';
import { chooseOption, findField, openTab, pressButton } from './locators';

// These flows use the English labels.

export async function requestCode(page: Page, { cpf, email }: StaffIdentity): Promise<void> {
  await pressButton(page, 'Use access code');
  await findField(page, 'CPF').fill(cpf);
  await findField(page, 'Registered email').fill(email);
  await pressButton(page, 'Send code');
  await expect(findField(page, '6-digit code')).toBeVisible();
}

export async function submitPassword(page: Page, email: string, password: string): Promise<void> {
  await findField(page, 'Email').fill(email);
  await findField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

export async function saveNewPassword(page: Page, password: string): Promise<void> {
  await openTab(page, 'Profile');
  await pressButton(page, /^(Create|Change) password$/);
  await findField(page, 'New password').fill(password);
  await findField(page, 'Repeat the password').fill(password);
  await pressButton(page, 'Save password');
}

/** Fails the next password change as production does. The Auth emulator never raises this error. */
export async function requireRecentLogin(page: Page): Promise<void> {
  await page.route(
    /accounts:update/,
    (route) =>
      route.fulfill({
        status: 400,
        headers: { 'access-control-allow-origin': '*' },
        json: { error: { message: 'CREDENTIAL_TOO_OLD_LOGIN_AGAIN' } },
      }),
    { times: 1 },
  );
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(findField(page, 'Email')).toBeVisible();
}

export async function startSession(phone: Phone, member: { email: string }): Promise<void> {
  await phone.signIn(member);
  await phone.waitUntilReadyOffline();
}

export async function openTeamReader(page: Page, mode: 'Start' | 'End' = 'Start'): Promise<void> {
  await openTab(page, 'Team');
  await pressButton(page, 'Scan badges in a row');
  await chooseOption(page, mode);
}

export async function declareAbsences(page: Page, count: number): Promise<void> {
  await openTab(page, 'Rooms');
  await pressButton(page, 'Report absences');
  await findField(page, 'How many candidates are absent?').fill(String(count));
  await page.keyboard.press('Enter');
}

export async function openReceiptForm(page: Page): Promise<void> {
  await openTab(page, 'Rooms');
  await pressButton(page, /^Room 101/);
  await pressButton(page, 'Record receipt');
}

export async function typeCode(page: Page, code: string): Promise<void> {
  await findField(page, 'Printed code').fill(code);
  await page.keyboard.press('Enter');
}

export async function readDocument(documentPath: string) {
  return (await getAdminClients().database.doc(documentPath).get()).data();
}

export async function listSiteRecords(collection: string, siteId: string) {
  const snapshot = await getAdminClients()
    .database.collection(collection)
    .where('siteId', '==', siteId)
    .get();
  return snapshot.docs.map((document) => document.data());
}
