const { test: baseTest, expect } = require('@playwright/test');
const { serializeRecords } = require('../../../src/features/storage/fileFormat');
const { buildRecords, NOW } = require('../../support/builders');
const { AppDriver } = require('./appDriver');

/** Opens the preview with its clock started at `NOW`. */
async function openApp(page) {
  await page.clock.install({ time: NOW });
  await page.goto('/');
  return new AppDriver(page);
}

/** Starts a fresh install with the given records, as `buildRecords` takes them. */
async function seedRecords(app, recordFields) {
  const records = buildRecords(recordFields);
  await app.restoreFile(serializeRecords(records));
  await app.page.reload();
  return records;
}

/** The `app` fixture also fails its test on a logged error or a request to another host. */
const test = baseTest.extend({
  app: async ({ page, baseURL }, provideFixture) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => message.type() === 'error' && problems.push(message.text()));
    page.on(
      'request',
      request =>
        /^(http|ws)/.test(request.url()) &&
        !request.url().startsWith(baseURL) &&
        problems.push(request.url()),
    );
    await provideFixture(await openApp(page));
    expect(problems).toEqual([]);
  },
});

module.exports = { test, expect, openApp, seedRecords };
