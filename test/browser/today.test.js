const { expect, seedRecords, test } = require('./support/fixtures');

test('"Dose logged" gives the day and time of the dose itself', async ({ app }) => {
  await seedRecords(app, {
    plans: [{ intervalDays: 1 }],
    doses: [{ takenAt: '2027-01-06T21:30:00.000Z' }],
  });

  await expect(app.getText('Dose logged')).toHaveText('Dose logged Wed 6 Jan, 22:30');
});

test('after its time has passed, the card still says that today is a planned day', async ({
  app,
}) => {
  await seedRecords(app, { plans: [{ intervalDays: 3 }] });
  await expect(app.root).toContainText(/Previous planned date\s*Thu 7 Jan, 09:00\s*today/);
});

test('an unmarked planned date has no label', async ({ app }) => {
  await seedRecords(app, { plans: [{}] });
  await expect(app.getText('Previous planned date: Mon 4 Jan, 3 days ago')).toBeVisible();
  await expect(app.getText('Dose logged')).toBeHidden();
});

test('Today refreshes at midnight', async ({ app, page }) => {
  await seedRecords(app, { plans: [{}] });
  await expect(app.getText('in 4 days')).toBeVisible();
  await page.clock.fastForward('13:36:00');
  await expect(app.getText('in 3 days')).toBeVisible();
});

test('Today refreshes when a planned time passes', async ({ app, page }) => {
  await seedRecords(app, { plans: [{ anchorAt: '2027-01-07T10:00:00.000Z' }] });
  await expect(app.getText('Thu 7 Jan, 11:00')).toBeVisible();
  await page.clock.fastForward('36:00');
  await expect(app.getText('Thu 14 Jan, 11:00')).toBeVisible();
});

test('Today refreshes on return to the foreground', async ({ app, page }) => {
  await seedRecords(app, { plans: [{}] });
  await expect(app.getText('in 4 days')).toBeVisible();
  await page.clock.setSystemTime('2027-01-10T09:00:00Z');
  await app.returnToForeground();
  await expect(app.getText('tomorrow')).toBeVisible();
});

test('a day of the week strip opens in Log', async ({ app }) => {
  await seedRecords(app, { plans: [{}], doses: [{}], bodyDays: [{ weightKg: 88 }] });
  await app.pressButton('Mon 4, Dose, Planned date');
  await expect(app.getControl('heading', /record/)).toHaveText('Monday 4 January · 1 record');
});
