const { expect, seedRecords, test } = require('./support/fixtures');

test.beforeEach(async ({ app }) => {
  await seedRecords(app, {
    bodyDays: [
      { date: '2026-06-01', weightKg: 100 },
      { date: '2026-12-28', weightKg: 91, symptoms: { Nausea: 4 } },
      { date: '2027-01-03', weightKg: 90, waistCm: 96, symptoms: { Nausea: 2, Tired: 5 } },
      { weightKg: 88 },
    ],
  });
  await app.openTab('Trends');
});

test('the figures follow the range', async ({ app }) => {
  await expect(app.getText('−3 kg')).toBeVisible();
  await app.selectOption('1y');
  await expect(app.getText('−12 kg')).toBeVisible();
});

test('a chart has a spoken summary', async ({ app }) => {
  await expect(app.getControl('slider', /^Weight/)).toHaveAccessibleName(
    'Weight chart in kg, 3 entries, First 91, Last 88, Min 88, Max 91, Change −3 kg',
  );
});

test('touching a chart displays the nearest date and value', async ({ app }) => {
  await app.getControl('slider', /^Weight/).click();
  await expect(app.root.getByText('Mon 28 Dec 2026 · 91 kg')).toBeVisible();
});

test('a weekly average states its count of entries', async ({ app }) => {
  await app.selectOption('Weekly average');
  await app.getControl('slider', /^Weight/).click();
  await expect(
    app.root.getByText('Week of 28 Dec 2026 · 90.5 kg 2026-W53 · 2 entries'),
  ).toBeVisible();
});

test('a single value is displayed without a line', async ({ app }) => {
  await expect(app.getText('Sun 3 Jan · 96 cm')).toBeVisible();
  await expect(app.getText('Enter at least two values to draw a line.')).toBeVisible();
});

test('selecting a symptom draws its severities', async ({ app }) => {
  await app.selectOption('Tired, 1 entry');
  await expect(app.getControl('slider', /^Tired/)).toHaveAttribute(
    'aria-valuetext',
    'Sun 3 Jan · 5/5',
  );
});
