const { addDays } = require('../../src/shared/dates/localDate');
const { expect, seedRecords, test } = require('./support/fixtures');

const PLANS = [{ name: 'Tablets', route: 'oral', usualDoseMg: 7 }, { name: 'Weekly' }];

async function choosePlan(app, name) {
  await app.pressButton('Plan');
  await app.pressInSheet(name, 'radio');
}

test.describe('a new dose', () => {
  test.beforeEach(async ({ app }) => {
    await seedRecords(app, { plans: PLANS });
    await app.pressButton('Log dose');
  });

  test('ten doses are backfilled under an earlier plan', async ({ app }) => {
    const dates = Array.from({ length: 10 }, (_, index) => addDays('2026-10-26', 7 * index));
    await choosePlan(app, 'Tablets');
    await app.pickValue('Time', '20:00');
    for (const date of dates) {
      await app.pickValue('Date', date);
      await app.pressButton('Save and add another');
      await expect(app.getControl('button', 'Save')).toBeDisabled();
    }
    expect((await app.readStoredRecords()).doses).toMatchObject(
      dates.map(date => ({
        takenAt: `${date}T19:00:00.000Z`,
        planId: 'plan-0',
        amountMg: 7,
        route: 'oral',
      })),
    );
  });

  test('choosing a plan keeps a typed amount', async ({ app }) => {
    await app.fillField('Amount', '3');
    await choosePlan(app, 'Tablets');
    await expect(app.getControl('radio', 'Oral')).toBeChecked();
    await expect(app.getControl('textbox', 'Amount')).toHaveValue('3');
  });

  for (const buttonName of ['Save', 'Save and add another']) {
    test(`a double tap on "${buttonName}" saves once`, async ({ app }) => {
      await app.getControl('button', buttonName).dblclick();
      await expect(app.toast).toHaveText('Dose saved');
      expect((await app.readStoredRecords()).doses).toHaveLength(1);
    });
  }

  test('another dose of the same day is stated', async ({ app }) => {
    await app.pickValue('Time', '08:00');
    await app.pressButton('Save and add another');
    await expect(app.getText('Already logged on this day: 2.5 mg at 08:00.')).toBeVisible();
  });

  test('a failed write leaves the form open and filled, and a retry saves', async ({ app }) => {
    await app.fillField('Notes', 'Keep me');
    await app.panel.getByLabel('Disk full').check();
    await app.pressButton('Save');
    await expect(app.alert).toContainText('Could not save');
    await expect(app.getControl('textbox', 'Notes')).toHaveValue('Keep me');

    await app.panel.getByLabel('Disk full').uncheck();
    await app.saveForm();
    expect((await app.readStoredRecords()).doses).toMatchObject([{ notes: 'Keep me' }]);
  });

  test('cancelling the question on Close keeps what was typed', async ({ app }) => {
    await app.fillField('Notes', 'Keep me');
    await app.pressButton('Close');
    await app.pressInSheet('Cancel');
    await expect(app.getControl('textbox', 'Notes')).toHaveValue('Keep me');
  });

  test('a future time is refused beside its field', async ({ app }) => {
    await app.pickValue('Time', '11:00');
    await expect(app.alert).toHaveText('This time is more than 5 minutes in the future.');
    await expect(app.getControl('button', 'Save')).toBeDisabled();
  });
});

test('on a saved dose, choosing a plan changes only the link', async ({ app }) => {
  const { doses } = await seedRecords(app, {
    plans: PLANS,
    doses: [{ planId: 'plan-1', site: 'arm_l', tz: 'Asia/Tokyo' }],
  });
  await app.pressButton(/Last dose/);
  await choosePlan(app, 'Tablets');
  await app.saveForm();
  expect((await app.readStoredRecords()).doses).toEqual([
    { ...doses[0], planId: 'plan-0', updatedAt: expect.any(String) },
  ]);
});
