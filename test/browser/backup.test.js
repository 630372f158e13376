const fs = require('node:fs');
const { expect, openApp, test } = require('./support/fixtures');

const VERSION_1_FILE = fs.readFileSync('test/fixtures/version-1.json', 'utf8');
const VERSION_1_RECORDS = JSON.parse(VERSION_1_FILE).records;

test('a history moves to another browser profile with every field equal', async ({
  app,
  browser,
}) => {
  await app.restoreFile(VERSION_1_FILE);
  await app.openSetting('Backup & Recovery');
  const { name, buffer } = await app.downloadFile('Export a backup file');
  expect(name).toBe('daynotch-backup-2027-01-07.json');

  const newApp = await openApp(await browser.newPage());
  await newApp.pickBackupFile(buffer, name);
  await expect(newApp.sheet).toContainText('It holds 3 doses and 3 body days.');
  await newApp.pressInSheet('Restore');
  await expect(newApp.notifications).toHaveCount(8);
  expect(await newApp.readStoredRecords()).toEqual(VERSION_1_RECORDS);
  await newApp.page.close();
});

test('a file saved by an editor under another extension restores the same', async ({ app }) => {
  const editedFile = `\ufeff${JSON.stringify(JSON.parse(VERSION_1_FILE), null, 4)}\n`.replaceAll(
    '\n',
    '\r\n',
  );
  await app.pickBackupFile(editedFile, 'attachment.txt');
  await app.pressInSheet('Restore');
  await expect(app.toast).toHaveText('Records restored');
  expect(await app.readStoredRecords()).toEqual(VERSION_1_RECORDS);
});

test('a file whose keys an editor has sorted restores the same', async ({ app }) => {
  await app.createPlan();
  await app.logDose();
  await app.logBody({ fields: { Weight: '88' }, symptoms: { Tired: 1 } });
  await app.openSetting('Backup & Recovery');
  const { buffer } = await app.downloadFile('Export a backup file');
  const sortedKeys = buffer
    .toString()
    .match(/\w+(?=":)/g)
    .sort();

  await app.restoreFile(JSON.stringify(JSON.parse(buffer), sortedKeys));
  expect(await app.readStoredRecords()).toEqual(JSON.parse(buffer).records);
});

for (const [cause, content] of [
  ['CSV export', '\ufeffrecord_type,date_time\r\n'],
  ['a PDF', '%PDF-1.4'],
  ['cut short', VERSION_1_FILE.slice(0, 500)],
  ['altered', VERSION_1_FILE.replace('2.5', '3.5')],
]) {
  test(`a file is refused with the cause "${cause}"`, async ({ app }) => {
    await app.pickBackupFile(content);
    await expect(app.alert).toContainText(cause);
    await expect(app.files).toHaveCount(0);
  });
}

test('restored reminders are off on a phone that denies notifications', async ({ app }) => {
  await app.panel.getByLabel('Deny notifications').check();
  await app.restoreFile(VERSION_1_FILE);
  await app.openSetting('Reminders, Off');
  await expect(app.getControl('button', 'Open system settings')).toBeVisible();
});

test('a restore can be reverted from the backup made before it', async ({ app }) => {
  await app.createPlan();
  await app.logDose();
  const expectedRecords = await app.readStoredRecords();
  await app.pressButton('Backup & Recovery');
  const restoreButtons = app.getControl('button', 'Restore, Today');
  for (const [index, contents] of ['It holds 0 doses', 'It holds 1 dose'].entries()) {
    await restoreButtons.first().click();
    await expect(app.sheet).toContainText(contents);
    await app.pressInSheet('Restore');
    await expect(restoreButtons).toHaveCount(index + 2);
  }
  expect(await app.readStoredRecords()).toEqual(expectedRecords);
});

test('without a valid backup, "Start empty" opens the app and keeps the damaged file', async ({
  app,
  page,
}) => {
  await app.panel.getByRole('button', { name: 'Damage data file' }).click();
  await expect(app.files).toHaveCount(1);
  await page.reload();
  await app.pressButton('Start empty');
  await app.pressInSheet('Start empty');
  await expect(app.getControl('button', 'Set up plan')).toBeVisible();
  await expect(app.files.filter({ hasText: 'damaged-1.json' })).toHaveCount(1);
});
