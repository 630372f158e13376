const { expect, seedRecords, test } = require('./support/fixtures');

test.beforeEach(async ({ app }) => {
  await seedRecords(app, { plans: [{}], preferences: { reminderEnabled: true } });
  await app.openSetting('Reminders');
});

test('the screen states the last scheduled date', async ({ app }) => {
  await expect(app.getText('Scheduled through Mon 1 Mar')).toBeVisible();
});

test('a new time of day reschedules all eight', async ({ app }) => {
  await app.pickValue('Time of day', '20:30');
  await expect(app.notifications).toHaveText(Array(8).fill(/T20:30/));
});

test('a permission revoked in the background turns the toggle off', async ({ app }) => {
  await app.panel.getByLabel('Deny notifications').check();
  await app.returnToForeground();
  await expect(app.getControl('switch', 'Reminders')).not.toBeChecked();
  await expect(app.notifications).toHaveCount(0);
});
