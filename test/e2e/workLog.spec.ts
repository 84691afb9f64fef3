import { addHours } from 'date-fns/addHours';
import { getMemberByRole } from '../../dev/data/generateSite';
import { maskCpf } from '../../domain/cpf';
import { openTeamReader, readDocument, signOut, startSession } from './flows/appFlows';
import {
  chooseOption,
  findField,
  findScanResult,
  findTeamRow,
  findText,
  openTab,
  pressButton,
} from './flows/locators';
import { expect, test } from './support/fixtures';
import { seedSite } from './support/seedSite';

const findVisibleRows = (page) => page.getByTestId('team-row').filter({ visible: true });

test("tabs follow the user's role", async ({ page, phone, site }) => {
  const expectations = [
    [site.proctor, ['Assignments', 'Profile']],
    [site.roomSupervisor, ['Assignments', 'Rooms', 'Profile']],
    [site.supervisor, ['Assignments', 'Team', 'Rooms', 'Profile']],
  ] as const;
  for (const [member, tabNames] of expectations) {
    await startSession(phone, member);
    await expect(page.getByRole('tab')).toHaveText([...tabNames]);
    await signOut(page);
  }
});

test('a coordinator searches the whole site, filters by team and status, and records their own start', async ({
  page,
  phone,
}) => {
  const site = await seedSite({
    roomCount: 2,
    supervisorCount: 2,
    proctorCount: 2,
    shifts: ['morning', 'afternoon'],
    customize: ({ proctor }) => {
      proctor.name = "Zoé Conceição D'Ávila";
      proctor.assignments.shift();
    },
  });
  const { coordinator, supervisor, proctor } = site;
  await phone.signIn(coordinator);
  await openTeamReader(page);
  await phone.camera.scan(coordinator.badgeCode);
  await expect(findScanResult(page)).toContainText(coordinator.name);
  await pressButton(page, 'Close reader');
  await page.getByRole('checkbox', { name: 'Working: 1' }).click();
  await expect(findVisibleRows(page)).toHaveText([/Checked in.*Self-recorded/s]);

  await findField(page, 'Name or CPF').fill('davila conceicao zoe');
  await pressButton(page, 'Search the whole team');
  await expect(findVisibleRows(page)).toHaveCount(1);
  await expect(findTeamRow(page, proctor.name)).toContainText(
    `${maskCpf(proctor.cpf)} · No check-in`,
  );

  await pressButton(page, 'Clear search');
  await chooseOption(page, 'Afternoon');
  await pressButton(page, /^Filter by team/);
  await chooseOption(page, `Team of ${supervisor.name}`);
  await expect(findVisibleRows(page)).toHaveCount(2);
});

test('a mismatch names the badge holder only when that person is in scope', async ({
  page,
  phone,
  site,
}) => {
  const [first, second] = site.proctors;
  await phone.signIn(site.supervisor);
  await openTab(page, 'Team');
  await pressButton(page, `Record start: ${first.name}, Morning`);
  await phone.camera.scan(second.badgeCode);
  await expect(findScanResult(page)).toContainText(`This badge belongs to ${second.name}`);
  await phone.camera.scan(site.coordinator.badgeCode);
  await expect(findScanResult(page)).toContainText('Not on your team');
  await phone.camera.scan(first.badgeCode);
  await expect(findScanResult(page)).toHaveText(/Start at \d\d:\d\d · Morning/);
});

test('continuous mode keeps a repeat a repeat, and undoes from the reader and the row', async ({
  page,
  phone,
  site,
}) => {
  const [first, second] = site.proctors;
  await phone.signIn(site.supervisor);
  await openTeamReader(page);
  for (const { badgeCode } of [first, second, first]) await phone.camera.scan(badgeCode);
  await expect(findScanResult(page)).toContainText(
    `Start already recorded${first.name} · Recorded at`,
  );

  await chooseOption(page, 'End');
  await phone.camera.scan(second.badgeCode);
  await expect(page.getByRole('dialog')).toContainText('under 30 minutes ago');
  await pressButton(page, 'Do not record');
  await pressButton(page, `Undo: ${second.name}`);
  await pressButton(page, 'Wrong person');
  await pressButton(page, 'Close reader');

  await findTeamRow(page, first.name).getByText(first.name).click();
  await expect(findText(page, `Recorded by ${site.supervisor.name}`)).toBeVisible();
  await pressButton(page, /^Undo: Start at/);
  await pressButton(page, 'Wrong shift');
  await expect(findText(page, `Undone by ${site.supervisor.name}: Wrong shift`)).toBeVisible();

  await phone.waitUntilSynced();
  for (const [{ assignments }, reason] of [
    [first, 'wrong_shift'],
    [second, 'wrong_person'],
  ] as const) {
    expect(await readDocument(`workLogs/${assignments[0].id}`)).toMatchObject({
      startAt: null,
      endAt: null,
      entries: [{ kind: 'start', revert: { reason } }],
    });
  }
});

test('a refusal on the wrong shift offers to end the shift that is still open', async ({
  page,
  phone,
}) => {
  const { supervisor, proctors } = await seedSite({
    shifts: ['morning', 'afternoon'],
    customize: ({ proctor }) => proctor.assignments.pop(),
  });
  const [morningOnly, bothShifts] = proctors;
  await startSession(phone, supervisor);
  await phone.setOffline(true);
  await openTeamReader(page);
  await page.clock.setSystemTime(addHours(new Date(), -1));
  for (const { badgeCode } of [morningOnly, bothShifts]) await phone.camera.scan(badgeCode);
  await expect(findText(page, '2 of 4 started')).toBeVisible();
  await page.clock.setSystemTime(new Date());
  await pressButton(page, 'Close reader');

  await chooseOption(page, 'Afternoon');
  await openTeamReader(page, 'End');
  for (const [member, refusal] of [
    [morningOnly, 'Badge of another shift'],
    [bothShifts, 'No start recorded'],
  ] as const) {
    await phone.camera.scan(member.badgeCode);
    await expect(findScanResult(page)).toContainText(refusal);
    await pressButton(page, 'End the morning shift');
    await expect(findScanResult(page)).toHaveText(/End at \d\d:\d\d · Morning/);
  }

  await phone.setOffline(false);
  await phone.waitUntilSynced();
  const [morning, afternoon] = bothShifts.assignments;
  expect((await readDocument(`workLogs/${morning.id}`)).entries).toMatchObject([
    { kind: 'start' },
    { kind: 'end' },
  ]);
  expect(await readDocument(`workLogs/${afternoon.id}`)).toBeUndefined();
});

test('an entry appears on a second phone, and follows the person to another team', async ({
  page,
  phone,
  openPhone,
  database,
}) => {
  const site = await seedSite({ roomCount: 2, supervisorCount: 2, proctorCount: 2 });
  const { name, badgeCode, assignments } = site.proctor;
  const otherSupervisor = getMemberByRole(site, 'supervisor', 1);
  const openTeamOf = async (member) => {
    const otherPhone = await openPhone();
    await otherPhone.signIn(member);
    await openTab(otherPhone.page, 'Team');
    await findField(otherPhone.page, 'Name or CPF').fill(name);
    return otherPhone.page;
  };
  const coordinatorPage = await openTeamOf(site.coordinator);
  const otherSupervisorPage = await openTeamOf(otherSupervisor);

  await phone.signIn(site.supervisor);
  await openTeamReader(page);
  await phone.camera.scan(badgeCode);
  await expect(findTeamRow(coordinatorPage, name)).toContainText(/Start \d\d:\d\d/);
  await expect(findText(otherSupervisorPage, 'Nobody found')).toBeVisible();

  await pressButton(page, 'Close reader');
  await database
    .doc(`assignments/${assignments[0].id}`)
    .update({ supervisorId: otherSupervisor.id });
  await expect(findTeamRow(otherSupervisorPage, name)).toContainText(/Start \d\d:\d\d/, {
    timeout: 60_000,
  });
  await expect(findTeamRow(page, name)).toHaveCount(0);
});

test('before the exam day, the reader records nothing until the user confirms', async ({
  page,
  phone,
}) => {
  const { supervisor, proctor } = await seedSite({ arrivalTime: addHours(new Date(), 48) });
  await phone.signIn(supervisor);
  await openTab(page, 'Team');
  await pressButton(page, 'Scan badges in a row');
  await expect(page.getByRole('dialog')).toContainText('The exam is not today');
  await phone.camera.show(proctor.badgeCode);
  await phone.camera.waitForFrames(2, [proctor.badgeCode]);
  await pressButton(page.getByRole('dialog'), 'Back');
  await expect(page.getByRole('checkbox', { name: 'Working: 0' })).toBeVisible();

  await pressButton(page, 'Scan badges in a row');
  await pressButton(page, 'Record anyway');
  await expect(findScanResult(page)).toContainText(proctor.name);
  await pressButton(page, 'Close reader');
  await expect(findTeamRow(page, proctor.name)).toContainText('Time needs review');
});

test('the selected shift does not change with the clock', async ({ page, phone }) => {
  const { supervisor } = await seedSite({ shifts: ['morning', 'afternoon'] });
  await startSession(phone, supervisor);
  await phone.setOffline(true);
  await openTab(page, 'Team');
  await page.clock.setSystemTime(addHours(new Date(), 9));
  await openTab(page, 'Rooms');
  await expect(page.getByRole('radio', { name: 'Afternoon' })).toBeChecked();
  await openTab(page, 'Team');
  await expect(page.getByRole('radio', { name: 'Morning' })).toBeChecked();
});
