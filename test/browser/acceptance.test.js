const { addDays } = require('../../src/shared/dates/localDate');
const { TODAY } = require('../support/builders');
const { expect, seedRecords, test } = require('./support/fixtures');
const { parseCsv } = require('./support/readExports');

async function exportCsv(app) {
  await app.openSetting('Export');
  await app.selectOption('CSV');
  return app.downloadFile();
}

async function enableReminders(app) {
  await app.openSetting('Reminders');
  await app.getControl('switch', 'Reminders').click();
}

test('main path: plan, doses and a body day survive a reload and export exactly', async ({
  app,
  page,
}) => {
  await app.createPlan();
  await page.clock.setSystemTime('2027-01-07T09:30:00Z');
  await app.pressButton('Log dose');
  await app.saveForm();
  await app.logDose({
    pickers: { Time: '08:15' },
    fields: { Amount: '2,5', Notes: 'Said "ok", left' },
  });
  await app.logBody({ fields: { Weight: '88' }, symptoms: { Nausea: 2 } });

  await page.reload();
  await app.openTab('Log');
  await expect(app.doseRows).toHaveCount(2);
  await expect(app.bodyRows).toHaveAccessibleName('Day, 88 kg, Nausea 2/5');

  const { name, buffer } = await exportCsv(app);
  expect(name).toBe('daynotch-2026-10-10-to-2027-01-07.csv');
  expect(parseCsv(buffer).map(row => Object.values(row).filter(Boolean))).toEqual([
    ['body', '2027-01-07', '88'],
    ['symptom', '2027-01-07', 'Nausea', '2'],
    ['dose', '2027-01-07T08:15:00+01:00', '2.5', 'injection', 'Said "ok", left'],
    ['dose', '2027-01-07T10:30:00+01:00', '2.5', 'injection'],
  ]);
});

test('acceptance 1: First launch, no data', async ({ app }) => {
  await expect(app.getText('A record, not medical advice')).toBeVisible();
  await app.openTab('Log');
  await expect(app.getText('No records in this range.')).toBeVisible();
  await app.openTab('Trends');
  await expect(app.getText('Enter at least two values to draw a line.').first()).toBeVisible();
  await app.openTab('Settings');
  await expect(app.getControl('button', 'Plan, No active plan')).toBeVisible();
  await expect(app.files).toHaveCount(0);
});

test('acceptance 2: Planned date calculation', async ({ app }) => {
  await app.createPlan({ interval: '7', time: '09:00' });
  await expect(app.getText('Thu 14 Jan, 09:00')).toBeVisible();
  await expect(app.getText('in 7 days')).toBeVisible();
});

test('acceptance 3: Interval validation', async ({ app }) => {
  await app.pressButton('Set up plan');
  await app.fillForm({ fields: { Name: 'Plan', 'Usual dose': '1' }, options: ['Oral'] });
  for (const interval of ['0', '32']) {
    await app.fillField('Interval', interval);
    await expect(app.alert).toHaveText('Enter a whole number from 1 to 31.');
    await expect(app.getControl('button', 'Save')).toBeDisabled();
  }
});

test('acceptance 4: Site hidden for oral doses', async ({ app }) => {
  await app.createPlan();
  await app.pressButton('Log dose');
  await app.fillForm({ options: ['Thigh left', 'Oral'] });
  await expect(app.getControl('radio', 'Thigh left')).toBeHidden();
  await app.saveForm();
  expect((await app.readStoredRecords()).doses).toMatchObject([{ route: 'oral', site: null }]);
});

test('acceptance 5: Symptom severity entry', async ({ app }) => {
  await app.pressButton('Log body/symptom');
  await app.fillForm({ symptoms: { nausea: 3 } });
  await expect(app.getControl('radio', /^Severity/)).toHaveText(['1', '2', '3', '4', '5']);
  await app.saveForm();
  await app.openTab('Log');
  await expect(app.bodyRows).toContainText('nausea 3/5');
});

test('acceptance 6: Filtering and delete', async ({ app }) => {
  const dates = [0, 10, 29, 30, 59].map(ageDays => addDays(TODAY, -ageDays));
  await seedRecords(app, {
    doses: dates.map((date, index) => ({ takenAt: `${date}T07:00:00.000Z`, amountMg: index + 1 })),
    bodyDays: dates.map(date => ({ date, weightKg: 88 })),
  });
  await app.openTab('Log');
  await app.fillForm({ options: ['Dose', '30d'] });
  await expect(app.doseRows).toContainText(['1 mg', '2 mg', '3 mg']);
  await expect(app.doseRows.or(app.bodyRows)).toHaveCount(3);

  await app.doseRows.first().click();
  await app.pressButton('Delete');
  await app.pressInSheet('Delete');
  await expect(app.doseRows).toHaveCount(2);
  await app.openTab('Today');
  await expect(app.getControl('button', /Last dose/)).toContainText('2 mg');
  expect((await app.readStoredRecords()).doses.map(dose => dose.amountMg)).toEqual([5, 4, 3, 2]);
});

test('acceptance 7: Weight trend', async ({ app }) => {
  await app.logBody({ pickers: { Date: '2027-01-01' }, fields: { Weight: '90' } });
  await app.logBody({ fields: { Weight: '88' } });
  await app.openTab('Trends');
  await expect(
    app.getControl('slider', 'Weight chart in kg').locator('path[d*="L"]'),
  ).toBeVisible();
  await expect(app.getText('−2 kg')).toBeVisible();
  await expect(app.root).not.toContainText(/predict|forecast|goal|target|will /i);
});

test('acceptance 8: CSV export format', async ({ app }) => {
  await app.logDose({ fields: { Amount: '5', Notes: 'One, "two"' }, options: ['Oral'] });
  const { buffer } = await exportCsv(app);
  expect(buffer.toString()).toContain(',"One, ""two"""\r\n');
  expect(parseCsv(buffer)).toMatchObject([{ notes: 'One, "two"' }]);
});

test('acceptance 9: Neutral reminders', async ({ app, page }) => {
  await app.createPlan();
  await enableReminders(app);
  await expect(app.notifications).toHaveCount(8);
  await page.clock.setSystemTime('2027-01-14T08:00:00Z');
  await expect(app.alert).toHaveText('Daynotch Scheduled entry reminder');
});

test('acceptance 10: Reminder permission denied', async ({ app }) => {
  await app.panel.getByLabel('Deny notifications').check();
  await enableReminders(app);
  await expect(app.getControl('button', 'Open system settings')).toBeVisible();
  await expect(app.getControl('switch', 'Reminders')).not.toBeChecked();
});

test('acceptance 11: Recovery from a damaged file', async ({ app, page }) => {
  await app.createPlan();
  await app.logDose({ fields: { Notes: 'After the daily backup' } });
  const expectedRecords = await app.readStoredRecords();
  await app.damageDataFile();
  await page.reload();

  await expect(app.getControl('heading', 'Data file damaged')).toBeVisible();
  await app.pressButton('Restore');
  await expect(app.toast).toHaveText('Records restored');
  expect(await app.readStoredRecords()).toEqual(expectedRecords);
});

test('acceptance 12: Clear all data', async ({ app }) => {
  await seedRecords(app, { plans: [{}], doses: [{}], preferences: { reminderEnabled: true } });
  await app.logBody({ fields: { Weight: '88' } });
  await exportCsv(app);
  await app.pressButton('Back');
  await expect(app.notifications).toHaveCount(8);

  await app.pressButton('Clear All Data');
  await expect(app.getControl('button', 'Erase everything')).toBeDisabled();
  await app.fillField('Type DELETE', 'DELETE');
  await app.pressButton('Erase everything');

  await expect(app.getText('A record, not medical advice')).toBeVisible();
  await expect(app.files.or(app.notifications)).toHaveCount(0);
  await app.openTab('Log');
  await expect(app.getText('No records in this range.')).toBeVisible();
});
