import { generateCandidateCodes } from '../../dev/data/generateSite';
import {
  declareAbsences,
  listSiteRecords,
  openTeamReader,
  readDocument,
  startSession,
  typeCode,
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
import { seedSite } from './support/seedSite';

test('holds the camera and a wake lock only while the reader is in use', async ({
  page,
  phone,
  site,
}) => {
  await startSession(phone, site.proctor);
  await expect(findButton(page, 'Check in')).toBeVisible();
  expect(await phone.camera.countRequests()).toBe(0);
  await page.evaluate(() => {
    navigator.wakeLock.request = async () => {
      window.hasWakeLock = true;
      return { release: async () => (window.hasWakeLock = false) };
    };
  });

  await pressButton(page, 'Check in');
  await phone.camera.waitForFrames(1);
  expect(await page.evaluate(() => window.hasWakeLock)).toBe(true);
  await pressButton(page, 'Turn torch on');
  await pressButton(page, 'Zoom in');
  await expect(findButton(page, /^(Turn torch off|Zoom out)$/)).toHaveCount(2);
  await phone.setAppVisible(false);
  await expect.poll(phone.camera.countLiveStreams).toBe(0);
  await phone.setAppVisible(true);
  await phone.camera.scan('not a badge');
  await expect(findScanResult(page)).toContainText('This badge is not yours');
  await pressButton(page, 'Close reader');
  await expect.poll(phone.camera.countLiveStreams).toBe(0);
  expect(await page.evaluate(() => window.hasWakeLock)).toBe(false);
});

test('resumes by itself after the camera is allowed in Settings', async ({ page, phone, site }) => {
  await phone.signIn(site.proctor);
  await phone.camera.setStatus('denied');
  await pressButton(page, 'Check in');
  await pressButton(page, 'Open settings');
  await pressButton(page, 'Allow camera');
  await phone.camera.scan(site.proctor.badgeCode);
  await expect(findText(page, 'Recorded by you')).toBeVisible();
});

test('explains a busy or missing camera, and offers settings, a retry and manual entry', async ({
  page,
  phone,
  site,
}) => {
  await phone.signIn(site.proctor);
  for (const status of ['missing', 'busy'] as const) {
    await phone.camera.setStatus(status);
    await pressButton(page, 'Check in');
    await expect(findText(page, 'The camera did not start')).toBeVisible();
    await expect(findButton(page, 'Open settings')).toBeVisible();
    await typeCode(page, 'wrong');
    await expect(findScanResult(page)).toContainText('This badge is not yours');
    await phone.camera.setStatus('available');
    await pressButton(page, 'Try again');
    await phone.camera.waitForFrames(1);
    await pressButton(page, 'Close reader');
  }
});

test('counts a held code once, flags it on return, and ignores one outside the frame', async ({
  page,
  phone,
  site,
}) => {
  const { camera } = phone;
  await phone.signIn(site.roomSupervisor);
  await declareAbsences(page, 9);
  await camera.show('held');
  await camera.waitForFrames(8, ['held']);
  await expect(findScanResult(page)).toContainText('Absence no. 1 recorded');

  await camera.show({ text: 'outside', x: 0.5, y: 0.09, size: 0.17 });
  await camera.waitForFrames(7, ['outside']);
  await expect(findText(page, '1 of 9')).toBeVisible();
  await camera.scan('held');
  await expect(findScanResult(page)).toContainText('Duplicate code');

  await camera.show(
    { text: 'left', x: 0.35, y: 0.35, size: 0.24 },
    { text: 'right', x: 0.65, y: 0.65, size: 0.24 },
  );
  await camera.waitForFrames(8, ['left', 'right']);
  await expect(findScanResult(page)).toContainText('Absence no. 3 recorded');
});

test('accepts exactly the drawn frame when the preview is not square', async ({
  page,
  phone,
  site,
}) => {
  await phone.signIn(site.proctor);
  await pressButton(page, 'Check in');
  await phone.camera.show({ text: 'left of the frame', x: 0.22, y: 0.5, size: 0.2 });
  await phone.camera.waitForFrames(3, ['left of the frame']);
  await expect(findScanResult(page)).toHaveCount(0);
  await phone.camera.show({ text: 'inside its right edge', x: 0.7, y: 0.5, size: 0.2 });
  await expect(findScanResult(page)).toContainText('This badge is not yours');

  await page.setViewportSize({ width: 390, height: 400 });
  await phone.camera.show(site.proctor.badgeCode);
  await expect(findText(page, 'Recorded by you')).toBeVisible();
});

test('takes any text up to 512 characters, and keeps scanning after a refusal', async ({
  page,
  phone,
  site,
}) => {
  const codes = [
    'https://example.com/candidato?inscricao=0042817&sala=101',
    '00020126360014BR.GOV.BCB.PIX0114+55119999999995204000053039865802BR6304ABCD',
    'JOÃO DA SILVA\nInscrição 42',
    'x'.repeat(512),
  ];
  await phone.signIn(site.roomSupervisor);
  await declareAbsences(page, codes.length);
  await phone.camera.scan(site.roomSupervisor.badgeCode);
  await expect(findScanResult(page)).toContainText('That is a staff badge');
  for (const code of codes.slice(0, 3)) await phone.camera.scan(code);

  await pressButton(page, 'Type the code');
  await typeCode(page, 'x'.repeat(4000));
  await expect(findScanResult(page)).toContainText('A code must have 1 to 512 characters');
  await typeCode(page, codes[3]);
  await pressButton(page, 'Submit');
  await expect
    .poll(() => readDocument(`absenceReports/${site.room.id}_morning`))
    .toMatchObject({ status: 'submitted', codes });
});

test('works with a scanner that acts as a keyboard', async ({ page, phone, site }) => {
  await phone.signIn(site.supervisor);
  await openTeamReader(page);
  await pressButton(page, 'Type the code');
  await expect(findField(page, 'Printed code')).toBeFocused();
  await page.keyboard.type(site.proctors.map(({ badgeCode }) => `${badgeCode}\n`).join(''));
  await expect(findText(page, '3 of 4 started')).toBeVisible();
});

for (const isOffline of [false, true]) {
  const connection = isOffline ? 'offline' : 'online';

  test(`records 30 staff badges with no tap between scans, ${connection}`, async ({
    page,
    phone,
  }) => {
    const { site, supervisor, proctors } = await seedSite({ proctorCount: 30 });
    await startSession(phone, supervisor);
    await phone.setOffline(isOffline);
    await openTeamReader(page);
    for (const { badgeCode } of proctors) await phone.camera.scan(badgeCode);
    await expect(findText(page, '30 of 31 started')).toBeVisible();

    await phone.setOffline(false);
    await phone.waitUntilSynced();
    const workLogs = await listSiteRecords('workLogs', site.id);
    const entries = workLogs.flatMap((workLog) =>
      workLog.entries.map(({ staffId, kind }) => `${staffId} ${kind}`),
    );
    expect(entries.sort()).toEqual(proctors.map(({ id }) => `${id} start`).sort());
  });

  test(`records 16 absences with no tap between scans, ${connection}`, async ({
    page,
    phone,
    site,
  }) => {
    const codes = generateCandidateCodes(site.room, 16);
    await startSession(phone, site.roomSupervisor);
    await phone.setOffline(isOffline);
    await declareAbsences(page, codes.length);
    for (const code of codes) await phone.camera.scan(code);
    await pressButton(page, 'Submit');
    await expect(findText(page, '16 absences reported')).toBeVisible();
    await openTab(page, 'Rooms');
    await expect(page.getByTestId('room-card')).toContainText('16 absent');

    await phone.setOffline(false);
    await phone.waitUntilSynced();
    expect(await listSiteRecords('absenceReports', site.site.id)).toMatchObject([
      { status: 'submitted', codes },
    ]);
  });
}
