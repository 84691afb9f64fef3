import { randomUUID } from 'node:crypto';
import { openReceiptForm, readDocument, startSession } from './flows/appFlows';
import {
  chooseOption,
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
} from './flows/locators';
import { expect, test } from './support/fixtures';

/** Both clicks arrive in one task, before React can disable the button. */
function pressTwice(button) {
  return button.evaluate((element) => {
    element.click();
    element.click();
  });
}

test('a receipt with a picked deliverer is saved once on a double tap, and can be corrected', async ({
  page,
  phone,
  site,
}) => {
  const { id, name } = site.roomSupervisor;
  await phone.signIn(site.coordinator);
  await openReceiptForm(page);
  await findField(page, 'Number of envelopes').fill('100');
  await pressButton(page, 'Save receipt');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a number from 1 to 99.',
    'Type or pick who delivered them.',
  ]);
  await findField(page, 'Number of envelopes').fill('2');
  await pressButton(page, 'Pick from the team');
  await chooseOption(page, /Room supervisor · This room/);
  await pressTwice(findButton(page, 'Save receipt'));

  await pressButton(page, 'Correct receipt');
  await expect(findField(page, 'Delivered by')).toHaveValue(name);
  await findField(page, 'Number of envelopes').fill('3');
  await pressButton(page, 'Save receipt');
  await expect(page.getByRole('alert')).toHaveText('Say why you are correcting it.');
  await findField(page, 'Reason for the correction').fill('Miscounted');
  await pressButton(page, 'Save receipt');
  await expect(findText(page, `3 envelopes delivered by ${name}`)).toBeVisible();

  await phone.waitUntilSynced();
  expect(await readDocument(`envelopeReceipts/${site.room.id}_morning`)).toMatchObject({
    envelopeCount: 3,
    deliveredById: id,
    entries: [
      { envelopeCount: 2, revert: { reason: 'Miscounted' } },
      { envelopeCount: 3, revert: null },
    ],
  });
});

test('a complaint keeps its text through errors and Back, and is sent once on a double tap', async ({
  page,
  phone,
  site,
  database,
}) => {
  const text = `The last payment has not arrived (${randomUUID()})`;
  await startSession(phone, site.proctor);
  await openTab(page, 'Profile');
  await pressButton(page, 'Complaint');
  await findField(page, 'What happened?').fill('Too short');
  await pressButton(page, 'Send complaint');
  await expect(page.getByRole('alert')).toHaveText([
    'Pick a category from the list.',
    'Write at least 20 characters.',
  ]);
  await pressButton(page, /^Category/);
  await chooseOption(page, 'Payment');
  await findField(page, 'What happened?').fill(text);

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await page.evaluate(() => history.back());
  await pressButton(page, 'Keep editing');
  await phone.setOffline(true);
  await pressButton(page, 'Send complaint');
  await expect(page.getByRole('alert')).toHaveText('You are offline. Connect and try again.');
  await phone.setOffline(false);
  await expect(findText(page, /^Offline/)).toHaveCount(0);
  await pressTwice(findButton(page, 'Send complaint'));

  await expect(page.getByTestId('complaint-reference')).toBeVisible();
  const { docs } = await database.collection('complaints').where('text', '==', text).get();
  expect(docs.map((document) => document.data())).toMatchObject([
    { anonymous: false, staffId: site.proctor.id },
  ]);
  await pressButton(page, 'Done');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
});
