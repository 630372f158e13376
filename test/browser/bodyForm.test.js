const { expect, seedRecords, test } = require('./support/fixtures');

async function listStoredWeights(app) {
  return (await app.readStoredRecords()).bodyDays.map(({ date, weightKg }) => [date, weightKg]);
}

test.describe('with entries on 5 and 7 January', () => {
  test.beforeEach(({ app }) =>
    seedRecords(app, {
      bodyDays: [
        { date: '2027-01-05', weightKg: 90, symptoms: { Headache: 2, Nausea: 1 } },
        { weightKg: 88 },
      ],
    }),
  );

  test('picking a date that has an entry asks before typed values are lost', async ({ app }) => {
    await app.pressButton('Log body/symptom');
    await app.fillField('Waist', '96');
    await app.pickValue('Date', '2027-01-05');
    await expect(app.sheet).toContainText('Tue 5 Jan already has an entry.');
    await app.pressInSheet('Discard');
    await expect(app.getControl('textbox', 'Weight')).toHaveValue('90');
  });

  test('backfilling a free date leaves the entry of today in place', async ({ app }) => {
    await app.logBody({ pickers: { Date: '2027-01-06' }, fields: { Weight: '89' } });
    expect(await listStoredWeights(app)).toEqual([
      ['2027-01-05', 90],
      ['2027-01-06', 89],
      ['2027-01-07', 88],
    ]);
  });

  test('an entry opened for editing moves to a free date', async ({ app }) => {
    await app.pressButton(/body entry/);
    await app.pickValue('Date', '2027-01-06');
    await expect(app.getText('Saving moves this entry from Thu 7 Jan to Wed 6 Jan.')).toBeVisible();
    await app.saveForm();
    expect(await listStoredWeights(app)).toEqual([
      ['2027-01-05', 90],
      ['2027-01-06', 88],
    ]);
  });

  test('saving an emptied day asks, then deletes it', async ({ app }) => {
    await app.pressButton(/body entry/);
    await app.fillField('Weight', '');
    await app.pressButton('Save');
    await app.pressInSheet('Delete');
    await expect(app.toast).toContainText('Entry deleted');
    expect(await listStoredWeights(app)).toEqual([['2027-01-05', 90]]);
  });

  test('a past symptom name is suggested', async ({ app }) => {
    await app.pressButton('Log body/symptom');
    await app.pressButton('Add symptom');
    await app.fillField('Symptom name', 'hea');
    await app.pressButton('Headache');
    await expect(app.getControl('textbox', 'Symptom name')).toHaveValue('Headache');
  });
});

test('"Save and add another" starts the next day, and today has only Save', async ({ app }) => {
  await app.pressButton('Log body/symptom');
  await app.fillForm({ pickers: { Date: '2027-01-06' }, fields: { Weight: '89' } });
  await app.pressButton('Save and add another');
  await expect(app.getControl('button', 'Date, Thu 7 Jan')).toBeVisible();
  await expect(app.getControl('textbox', 'Weight')).toBeEmpty();
  await expect(app.getControl('button', 'Save and add another')).toBeHidden();
});

test('a half-typed weight is marked only after the field is left', async ({ app }) => {
  await app.pressButton('Log body/symptom');
  await app.fillField('Weight', '8');
  await expect(app.alert).toBeHidden();
  await app.fillField('Waist', '96');
  await expect(app.alert).toHaveText('Enter a number from 20 to 400 kg.');
});

test.describe('on a US phone', () => {
  test.use({ locale: 'en-US' });

  test('pounds come back as typed, also after a switch of units', async ({ app }) => {
    await app.logBody({ fields: { 'Weight, lb': '151', 'Waist, in': '34.25' } });
    for (const [unit, expectedText] of [
      ['kg', '68.49 kg'],
      ['lb', '151 lb'],
    ]) {
      await app.openTab('Settings');
      await app.selectOption(unit);
      await app.openTab('Log');
      await expect(app.bodyRows).toContainText(`${expectedText} · Waist 34.25 in`);
    }
  });
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('numbers are displayed with a decimal comma', async ({ app }) => {
    await app.logBody({ fields: { Weight: '93.5' } });
    await expect(app.getText('93,5 kg')).toBeVisible();
  });
});
