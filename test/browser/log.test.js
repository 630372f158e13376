const { expect, seedRecords, test } = require('./support/fixtures');

test.describe('with a few records', () => {
  let storedRecords;

  test.beforeEach(async ({ app }) => {
    storedRecords = await seedRecords(app, {
      doses: [{ notes: 'At the café' }, { takenAt: '2026-12-20T22:59:00.000Z', amountMg: 2 }],
      bodyDays: [{ weightKg: 88, waistCm: 96.5, symptoms: { Nausea: 2 } }],
    });
    await app.openTab('Log');
  });

  test('a swipe deletes after confirmation, and Undo restores every field', async ({ app }) => {
    await app.swipeLeft(app.doseRows.first());
    await app.pressButton('Delete');
    await app.pressInSheet('Delete');
    await expect(app.doseRows).toHaveCount(1);
    await app.pressButton('Undo');
    await expect(app.doseRows).toHaveCount(2);
    expect(await app.readStoredRecords()).toEqual(storedRecords);
  });

  test('the confirmation for a day names all that it holds', async ({ app }) => {
    await app.selectOption('Symptom');
    await app.swipeLeft(app.bodyRows);
    await app.pressButton('Delete');
    await expect(app.sheet).toContainText('88 kg · Waist 96.5 cm · Nausea 2/5');
  });

  test('a custom range includes all of its last day', async ({ app }) => {
    await app.selectOption('Custom');
    await app.fillForm({ pickers: { From: '2026-12-01', To: '2026-12-20' } });
    await expect(app.doseRows.or(app.bodyRows)).toHaveAccessibleName('23:59, 2 mg · Injection');
  });

  test('search ignores case and accents', async ({ app }) => {
    await app.pressButton('Search');
    await app.fillField('Search', 'CAFE');
    await expect(app.doseRows.or(app.bodyRows)).toHaveText([/At the café/]);
  });

  test('the calendar displays the records of a tapped day', async ({ app }) => {
    await app.pressButton('Calendar');
    await app.pressButton('Previous month');
    await app.pressButton('Sunday 20 December 2026, Dose');
    await expect(app.doseRows).toContainText('2 mg');
  });

  test('the calendar adds a record on the tapped date', async ({ app }) => {
    await app.pressButton('Calendar');
    await app.pressButton('Saturday 2 January');
    await app.pressButton('Log dose');
    await expect(app.getControl('button', 'Date, Sat 2 Jan')).toBeVisible();
  });

  test('Export opens with the type and the dates of Log', async ({ app }) => {
    await app.fillForm({ options: ['Dose', '7d'] });
    await app.pressButton('Export');
    await expect(app.getText('1 Jan 2027 – 7 Jan 2027')).toBeVisible();
    await expect(app.root.getByRole('switch', { checked: true })).toHaveAccessibleName(
      'Doses, 1 record',
    );
  });
});

test('with 20 years of records, only rows near the screen are mounted', async ({ app, page }) => {
  await app.loadSample(20);
  await app.openTab('Log');
  await app.bodyRows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await app.getControl('heading', /August 2026/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
  expect(await app.bodyRows.count()).toBeLessThan(60);
});
