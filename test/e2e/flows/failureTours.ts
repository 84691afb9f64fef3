import { expect } from '@playwright/test';
import { getAdminClients } from '../../support/adminClients';
import { waitForAccessCode } from '../../support/inbox';
import { requireRecentLogin, startSession } from './appFlows';
import { findText, openTab, pressButton } from './locators';
import { createSteps, type TourContext } from './tourSteps';

export async function tourFailures(context: TourContext) {
  const { phone, site } = context;
  const { t, page, press, inspect } = createSteps(context);
  await startSession(phone, site.proctor);
  await phone.setOffline(true);
  await press('assignments.checkIn.open');
  await phone.camera.scan(site.proctor.badgeCode);
  await expect(findText(page, t('assignments.yourRole'))).toBeVisible();
  await openTab(page, t('profile.title'));
  await press('profile.signOut.button');
  await inspect('sign-out-unsent-dialog', t('profile.signOut.discard'));
  await pressButton(page.getByRole('dialog'), t('sync.offline', { count: 1 }));
  await inspect('uploads-waiting', t('sync.sendNow'));

  for (const { id } of site.proctor.assignments) {
    await getAdminClients().database.doc(`assignments/${id}`).update({ status: 'cancelled' });
  }
  await phone.setOffline(false);
  await inspect('uploads-rejected', t('errors.assignment_not_confirmed'));
  await press('common.back');
  await openTab(page, t('assignments.title'));
  await inspect('assignment-unavailable', t('common.unavailable.title'));
  await press('common.back');
  await inspect('assignments-empty', t('assignments.empty'));

  const openWithoutCache = async (status) => {
    await phone.setBackendStatus(status);
    await page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => key.includes('/cache/'))
        .forEach((key) => localStorage.removeItem(key)),
    );
    await phone.open();
  };
  await phone.waitUntilReadyOffline();
  await openWithoutCache('unresponsive');
  await inspect('assignments-loading', t('common.loading'));
  await openWithoutCache('refusing');
  await inspect('assignments-not-downloaded', t('sync.missingData.offline.title'));
}

export async function tourRareStates(context: TourContext) {
  const { phone, site } = context;
  const { cpf, email } = site.proctor;
  const { t, page, press, fill, inspect } = createSteps(context);
  await startSession(phone, site.proctor);
  await requireRecentLogin(page);
  await openTab(page, t('profile.title'));
  await press('profile.changePassword');
  await fill('access.newPassword', 'domingo2027');
  await fill('access.repeatPassword', 'domingo2027');
  await press('access.savePassword');
  await inspect('password-code', t('access.confirmIdentity', { email }));
  await fill('access.code', await waitForAccessCode(email));
  await inspect('password-saved', t('access.passwordSaved'));
  await press('common.done');

  // The store's own tests reach these states; here a stopped store only has to show them.
  await page.evaluate(() => window.devControls.store.stop());
  const setState = (state) =>
    page.evaluate((value) => window.devControls.store.state.setState(value), state);
  await setState({ quarantinedCount: 1, hasUnseenQuarantine: true });
  await press('sync.title');
  await inspect('uploads-damaged', t('sync.quarantined', { count: 1 }));
  await press('common.back');
  await openTab(page, t('assignments.title'));
  await page.evaluate(() =>
    window.devControls.store.state.setState(({ data, scopeStatus }) => ({
      data: { ...data, assignments: new Map() },
      scopeStatus: { ...scopeStatus, hasOwnAssignments: false, hasError: true },
    })),
  );
  await inspect('assignments-error', t('sync.missingData.error.title'));
  await setState({ session: { status: 'signedIn', staffUser: {} } });
  await inspect('crash', t('common.recovery.crash.title'));
  await setState({ session: { status: 'storageUnavailable' } });
  await press('common.recovery.restart');
  await inspect('storage-unavailable', t('common.recovery.storage.title'));
  await setState({
    session: { status: 'signedOut', reason: null },
    codeRequest: {
      cpf,
      email,
      resendAt: Date.now() + 7_200_000,
      lockedUntil: Date.now() + 900_000,
    },
  });
  await inspect('code-entry-locked', t('access.dailyLimit'));
}
