const { expect, seedRecords, test } = require('./support/fixtures');

// Only one zone override can be active, so these tests set their own.
test.use({ timezoneId: '' });

let moveToZone;

test.beforeEach(async ({ app, page, context }) => {
  const session = await context.newCDPSession(page);
  moveToZone = timezoneId => session.send('Emulation.setTimezoneOverride', { timezoneId });
  await moveToZone('America/New_York');
  await page.reload();
  await seedRecords(app, {
    plans: [{ anchorAt: '2027-01-04T01:00:00.000Z' }],
    doses: [{ takenAt: '2027-01-04T01:05:00.000Z', tz: 'America/New_York' }],
    bodyDays: [{ date: '2027-01-03', weightKg: 88 }],
  });
  await expect(app.getText('Sun 10 Jan, 20:00')).toBeVisible();
});

async function arriveInTokyo(app) {
  await moveToZone('Asia/Tokyo');
  await app.returnToForeground();
  await expect(app.getText('Mon 11 Jan, 10:00')).toBeVisible();
}

test('after a change of zone a dose keeps its instant and a body day its date', async ({ app }) => {
  await arriveInTokyo(app);
  await app.openTab('Log');
  await expect(app.getControl('heading', /record/)).toHaveText([
    'Monday 4 January · 1 record',
    'Sunday 3 January · 1 record',
  ]);
  await expect(app.doseRows).toContainText('10:05');
});

test('a dose entered in another zone names that zone', async ({ app }) => {
  await arriveInTokyo(app);
  await app.pressButton(/Last dose/);
  await expect(app.getText('Entered in America/New_York.')).toBeVisible();
});

test('a change of zone loses nothing that was typed', async ({ app }) => {
  await app.pressButton('Log dose');
  await app.fillField('Notes', 'Typed before landing');
  await moveToZone('Asia/Tokyo');
  await app.returnToForeground();
  await app.saveForm();
  expect((await app.readStoredRecords()).doses.at(-1).notes).toBe('Typed before landing');
});
