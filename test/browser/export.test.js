const { addDays } = require('../../src/shared/dates/localDate');
const { TODAY } = require('../support/builders');
const { expect, seedRecords, test } = require('./support/fixtures');
const { readPdfPages } = require('./support/readExports');

const DATES = Array.from({ length: 60 }, (_, index) => addDays(TODAY, index - 59));
const SIXTY_DAYS = {
  plans: [{}],
  doses: DATES.map((date, index) => ({
    takenAt: `${date}T07:00:00.000Z`,
    planId: 'plan-0',
    notes: `note-${index}`,
  })),
  bodyDays: DATES.map((date, index) => ({ date, weightKg: 100 + index, symptoms: { Dizzy: 2 } })),
};

async function exportPdf(app) {
  const { buffer } = await app.downloadFile();
  const pages = await readPdfPages(buffer);
  return { buffer, pages, text: pages.map(page => page.text).join('\n') };
}

const getExportedFiles = app => app.files.filter({ hasText: '/exports/' });

test.describe('with 60 days of records', () => {
  test.beforeEach(async ({ app }) => {
    await seedRecords(app, SIXTY_DAYS);
    await app.openSetting('Export');
  });

  test('the PDF holds every row exactly once, through the last day', async ({ app }) => {
    const { text } = await exportPdf(app);
    expect(text.match(/note-\d+/g)).toEqual(DATES.map((_, index) => `note-${index}`));
    expect(text.match(/(?<=^\d+ \w+ \d{4} )\d+$/gm)).toEqual(
      DATES.map((_, index) => String(100 + index)),
    );
    expect(text.match(/^\d+ \w+ \d{4} Dizzy 2$/gm)).toHaveLength(60);
    expect(text).toContain('Thu 7 Jan 2027, 08:00 2.5 mg Injection note-59');
  });

  test('each page of a table has its header', async ({ app }) => {
    const { pages } = await exportPdf(app);
    const tables = [
      [/note-\d/, 'Taken Amount Route Site Notes'],
      [/\d{4} 1\d\d$/m, 'Date Weight (kg) Waist (cm)'],
      [/Dizzy 2/, 'Date Symptom Severity (1–5)'],
    ];
    for (const [rowPattern, header] of tables) {
      const tablePages = pages.filter(page => rowPattern.test(page.text));
      expect(tablePages.length).toBeGreaterThan(1);
      expect(pages.filter(page => page.text.includes(header))).toEqual(tablePages);
    }
  });

  test('the pages are numbered, and are as many as announced', async ({ app }) => {
    const pageCount = parseInt(await app.getText(/pages, about/).textContent(), 10);
    const { pages } = await exportPdf(app);
    expect(pages.map(page => page.text.match(/Page \d+ of \d+/)[0])).toEqual(
      Array.from({ length: pageCount }, (_, index) => `Page ${index + 1} of ${pageCount}`),
    );
  });

  test('switched-off content is absent from the PDF', async ({ app }) => {
    await app.getControl('switch', 'Doses').click();
    await app.getControl('switch', 'Symptoms').click();
    const { text } = await exportPdf(app);
    expect(text).toContain('Body measurements');
    expect(text).not.toMatch(/dose|plan|mg|note-|symptom|dizzy/i);
  });

  test('Cancel leaves no file and displays no error', async ({ app }) => {
    await app.pressButton('Create and share');
    await app.pressButton('Cancel');
    await expect(app.getControl('button', 'Create and share')).toBeVisible();
    await expect(getExportedFiles(app).or(app.alert)).toHaveCount(0);
  });

  test('a disk that fills up midway gives an error toast and no partial file', async ({
    app,
    page,
  }) => {
    await page.clock.pauseAt('2027-01-07T10:00:00Z');
    await app.pressButton('Create and share');
    await expect(getExportedFiles(app)).toHaveCount(1);
    await app.panel.getByLabel('Disk full').check();
    await page.clock.resume();
    await expect(app.alert).toContainText('The file could not be created.');
    await expect(getExportedFiles(app)).toHaveCount(0);
  });
});

test('text in any left-to-right script is read back from the PDF', async ({ app }) => {
  const notes = [
    'a (b) \\ <b>c</b> )(',
    'Привет, мир',
    '朝食の後で',
    'Café 😀',
    '{{count}} $t(common.back)',
  ];
  await seedRecords(app, { doses: notes.map(text => ({ notes: text })) });
  await app.openSetting('Export');
  const { text } = await exportPdf(app);
  expect(notes.filter(note => !text.includes(note))).toEqual([]);
});

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('90 days of the sample are at least 150 dpi and small enough to email', async ({
      app,
    }) => {
      await app.loadSample(2);
      await app.openSetting('Export');
      const { buffer, pages } = await exportPdf(app);
      const [, widthPixels, heightPixels] = buffer
        .toString('latin1')
        .match(/\/Width (\d+)\/Height (\d+)/);
      expect(
        Math.min(widthPixels / pages[0].width, heightPixels / pages[0].height) * 72,
      ).toBeGreaterThanOrEqual(150);
      expect(buffer.length).toBeLessThanOrEqual(Math.min(1_500_000, pages.length * 250_000));
    });
  });
}

test.describe('on a US phone', () => {
  test.use({ locale: 'en-US' });

  test('the PDF is on Letter paper, in pounds', async ({ app }) => {
    await app.logBody({ fields: { Weight: '151' } });
    await app.openSetting('Export');
    expect((await exportPdf(app)).pages).toEqual([
      { width: 612, height: 792, text: expect.stringContaining('Jan 7, 2027 151') },
    ]);
  });
});

test('an empty selection is stated and cannot be exported', async ({ app }) => {
  await app.openSetting('Export');
  await expect(app.getText('Nothing to export')).toBeVisible();
  await expect(app.getControl('button', 'Create and share')).toBeDisabled();
});

test('a PDF of more than 500 pages is refused beforehand', async ({ app }) => {
  await seedRecords(app, { doses: Array(501).fill({ notes: 'line\n'.repeat(40) }) });
  await app.openSetting('Export');
  await expect(app.getText('more than 500 pages. Choose a shorter range, or CSV.')).toBeVisible();
  await expect(app.getControl('button', 'Create and share')).toBeDisabled();
});
