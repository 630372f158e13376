const { expect, seedRecords, test } = require('./support/fixtures');

test.beforeEach(async ({ app }) => {
  await seedRecords(app, {
    plans: [{ name: 'First plan', intervalDays: 10 }, { name: 'Second plan' }],
    doses: [{ planId: 'plan-0' }, { planId: 'plan-0' }],
    preferences: { reminderEnabled: true },
  });
  await app.openSetting('Plan');
});

test('Save waits for a change', async ({ app }) => {
  await expect(app.getControl('button', 'Save')).toBeDisabled();
  await expect(app.getText('Change a value to save a new plan.')).toBeVisible();
});

test('the editor previews the next three planned dates', async ({ app }) => {
  await app.fillField('Interval', '5');
  await expect(app.getText(/Jan, 09:00$/)).toHaveText([
    'Sat 9 Jan, 09:00',
    'Thu 14 Jan, 09:00',
    'Tue 19 Jan, 09:00',
  ]);
});

test('saving a plan reschedules the reminders', async ({ app }) => {
  await app.fillField('Interval', '5');
  await app.saveForm();
  await expect(app.notifications.first()).toContainText('2027-01-09T09:00');
  await expect(app.notifications).toHaveCount(8);
});

test('Deactivate leaves no active plan and no reminder', async ({ app }) => {
  await app.pressButton('Deactivate');
  await app.pressInSheet('Deactivate');
  await expect(app.getText('No active plan')).toBeVisible();
  await expect(app.notifications).toHaveCount(0);
});

test('an earlier plan can be made active again', async ({ app }) => {
  await app.pressButton('Earlier plans');
  await app.pressButton('Make active, First plan');
  await expect(app.getText('Thu 14 Jan, 09:00')).toBeVisible();
  expect((await app.readStoredRecords()).plans.map(plan => plan.status)).toEqual([
    'active',
    'archived',
  ]);
});

test('deleting an earlier plan keeps its doses', async ({ app }) => {
  await app.pressButton('Earlier plans');
  await app.pressButton('Delete, First plan');
  await expect(app.sheet).toContainText('Its 2 doses stay in the log and lose the plan’s name.');
  await app.pressInSheet('Delete');
  await expect(app.toast).toContainText('Plan deleted');
  expect((await app.readStoredRecords()).doses.map(dose => dose.planId)).toEqual([null, null]);
});
