import { expect } from '@playwright/test';
import { generateCandidateCodes } from '../../../dev/data/generateSite';
import type { TestSite } from '../support/seedSite';
import { startSession } from './appFlows';
import { tourFailures, tourRareStates } from './failureTours';
import {
  chooseOption,
  findField,
  findScanResult,
  findText,
  openTab,
  pressButton,
} from './locators';
import { createSteps, type TourContext } from './tourSteps';

async function tourAccess(context: TourContext) {
  const { phone, site } = context;
  const { t, page, press, fill, inspect } = createSteps(context);
  await phone.open();
  await inspect('sign-in', t('access.tagline'));
  await phone.setOffline(true);
  await press('access.signIn');
  await inspect('sign-in-errors-offline', t('validation.email_invalid'));
  await phone.setOffline(false);
  await press('access.useCode');
  await findField(page, 'CPF').fill(site.proctor.cpf);
  await fill('access.registeredEmail', `unknown.${site.proctor.email}`);
  await inspect('code-request', t('access.requestIntro'));
  await press('access.sendCode');
  await inspect('code-entry', t('access.neutralReply'));
  await fill('access.code', '012345');
  await inspect('code-entry-error', t('errors.invalid_code'));

  await startSession(phone, site.proctor);
  await openTab(page, t('profile.title'));
  await inspect('profile', t('common.help'));
  await findText(page, t('profile.language')).click();
  await inspect('language-dialog', 'English');
  await press('common.close');
  await press('sync.title');
  await inspect('uploads-empty', t('sync.empty'));
  await press('common.back');
  await press('privacy.title');
  await inspect('privacy', t('privacy.stored.title'));
  await press('common.back');
  await press('profile.changePassword');
  await fill('access.newPassword', 'domingo');
  await inspect('password', t('access.passwordRules.digit'));
  await press('common.back');
  await inspect('discard-dialog', t('common.discard.title'));
  await press('common.discard.confirm');
  await press('complaint.title');
  await press('complaint.send');
  await inspect('complaint-errors', t('validation.complaint_too_short'));
  await pressButton(page, new RegExp(`^${t('complaint.category')}`));
  await inspect('complaint-categories', t('complaint.categories.fraud'));
  await chooseOption(page, t('complaint.categories.materials'));
  await fill('complaint.text', 'O bebedouro do segundo andar está sem água.');
  await page.getByRole('switch').click();
  await inspect('complaint', t('complaint.anonymousOn'));
  await press('complaint.send');
  await inspect('complaint-sent', t('complaint.sent'));
}

async function tourRoomSupervisor(context: TourContext) {
  const { phone, site } = context;
  const { t, page, press, fill, inspect } = createSteps(context);
  const codes = generateCandidateCodes(site.room, 4);
  await startSession(phone, site.roomSupervisor);
  await inspect('assignments', t('sync.readyOffline'));
  await findText(page, site.event.title).first().click();
  await inspect('assignment-detail', t('assignments.yourRole'));
  await phone.camera.setStatus('denied');
  await press('assignments.checkIn.open');
  await inspect('reader-camera-denied', t('reader.camera.denied.title'));
  await phone.camera.setStatus('available');
  await press('common.retry');
  await inspect('reader-check-in', t('assignments.scanInstruction'));
  await phone.setOffline(true);
  await phone.camera.scan(site.roomSupervisor.badgeCode);
  await inspect('assignment-detail-offline', t('sync.savedOnDevice'));
  await phone.setOffline(false);

  await openTab(page, t('rooms.title'));
  await inspect('rooms-own', t('absences.start'));
  await press('absences.start');
  await fill('absences.countLabel', String(codes.length));
  await inspect('absence-count', t('absences.startScanning'));
  await press('absences.startScanning');
  for (const code of codes.slice(0, 3)) await phone.camera.scan(code);
  await phone.camera.show(codes[0]);
  await inspect('reader-absence-duplicate', t('absences.duplicate'));
  await phone.camera.hide();
  await press('reader.close');
  await inspect('absence-draft', t('absences.continueScanning'));
  await press('absences.continueScanning');
  await phone.camera.scan(codes[3]);
  await inspect('absence-summary', t('absences.submitHint'));
  await press('absences.submit');
  await inspect('absence-submitted', t('absences.submitted', { count: codes.length }));
}

async function tourCoordinator(context: TourContext) {
  const { phone, site } = context;
  const { t, page, press, fill, inspect } = createSteps(context);
  const [first, , third, fourth] = site.staff.toSorted((left, right) =>
    left.name.localeCompare(right.name),
  );
  await startSession(phone, site.coordinator);
  await openTab(page, t('team.title'));
  await press('team.scanContinuously');
  for (const { badgeCode } of [third, fourth]) await phone.camera.scan(badgeCode);
  await phone.camera.show(first.badgeCode);
  await expect(findScanResult(page)).toContainText(first.name);
  await inspect('reader-team', first.name);
  await phone.camera.hide();
  await pressButton(page, `${t('team.undo.button')}: ${first.name}`);
  await inspect('undo-dialog', t('team.undo.title'));
  await press('common.close');
  await chooseOption(page, t('team.kinds.end'));
  await phone.camera.scan(third.badgeCode);
  await inspect('early-end-dialog', t('team.earlyEnd.title'));
  await press('team.earlyEnd.confirm');
  await press('reader.typeCode');
  await fill('reader.manualLabel', 'SNT-XXXX-XXXX');
  await press('reader.confirm');
  await inspect('reader-manual-refusal', t('team.scan.otherTeam.title'));
  await press('reader.close');
  await phone.waitUntilSynced();
  await inspect('team', first.name);
  await findText(page, first.name).last().click();
  await inspect('team-member', t('team.member'));
  await press('team.record.end');
  await inspect('reader-member', t('team.memberInstruction'));
  await press('reader.close');
  await press('common.back');
  await fill('common.searchStaff', 'xyz');
  await inspect('team-no-match', t('team.empty.noMatch.title'));
  await press('common.clearSearch');

  await openTab(page, t('rooms.title'));
  await findText(page.getByTestId('room-card'), site.room.label).click();
  await inspect('room', t('envelopes.record'));
  await press('envelopes.record');
  await fill('envelopes.countLabel', '2');
  await press('envelopes.picker.open');
  await inspect('staff-picker', t('envelopes.picker.title'));
  await page.getByRole('dialog').getByRole('radio').first().click();
  await page.getByRole('switch').click();
  await press('envelopes.save');
  await inspect('receipt-form-error', t('validation.notes_required'));
  await fill('envelopes.notesRequired', 'Um dos lacres chegou rompido.');
  await press('envelopes.save');
  await inspect('room-with-receipt', t('envelopes.correct'));
  await press('envelopes.correct');
  await inspect('receipt-correction', t('envelopes.reason'));
  await press('common.back');
  await press('common.back');
  await phone.waitUntilSynced();
  await inspect('rooms', t('rooms.reported'));
  await phone.setOffline(true);
  await openTab(page, t('team.title'));
  await inspect('team-offline', t('sync.offline', { count: 0 }));
}

/** Together these visit every screen. Each needs a fresh phone and site. */
export const SCREEN_TOURS = {
  'sign-in and profile': tourAccess,
  'check-in and absences': tourRoomSupervisor,
  'team and rooms': tourCoordinator,
  'offline and failure states': tourFailures,
  'lock, recovery and recent-login states': tourRareStates,
};

/** Options for `seedSite` that give every name and label an extreme length. */
export const LONG_NAME_SITE = {
  roomCount: 2,
  shifts: ['morning', 'afternoon'],
  customize({ staff, event, site, room }: TestSite) {
    staff.forEach(
      (member) =>
        (member.name = `${member.name} de Albuquerque Cavalcanti Vasconcelos Figueiredo Neto`
          .slice(0, 60)
          .trim()),
    );
    event.title = 'Concurso Público Nacional Unificado do Poder Judiciário 2027';
    site.school = 'Escola Estadual de Ensino Médio Professora Maria da Conceição';
    Object.assign(room, {
      label: 'Auditório Machado de Assis',
      building: 'Administrativo',
      floor: 'Mezanino',
    });
  },
};
