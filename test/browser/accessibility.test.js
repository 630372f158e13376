const axe = require('axe-core');
const { serializeRecords } = require('../../src/features/storage/fileFormat');
const { buildRecords } = require('../support/builders');
const { expect, openApp, test } = require('./support/fixtures');
const { relaunchWithDataFile } = require('./support/relaunchWithDataFile');
const { visitEmptyScreens, ...sampleVisitors } = require('./support/screenVisitors');

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR = 'button, input, textarea, [role=radio], [role=switch], [role=tab]';
const ANIMATION_SETTLE_MS = 400;

async function listViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    tags => window.axe.run({ exclude: '#panel' }, { runOnly: tags }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}

function listSmallTargets(app) {
  return app.root
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map(control => control.ariaLabel ?? control.textContent),
    );
}

function createAudit(app) {
  return async screenName => {
    await app.page.waitForTimeout(ANIMATION_SETTLE_MS);
    expect.soft(await listViolations(app.page), `axe on ${screenName}`).toEqual([]);
    expect.soft(await listSmallTargets(app), `target size on ${screenName}`).toEqual([]);
  };
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`WCAG 2.2 AA and 44-point targets in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('visitEmptyScreens', ({ app }) => visitEmptyScreens(app, createAudit(app)));

    // React logs the render error, which the `app` fixture would reject.
    test('the render error screen', async ({ page }) => {
      const app = await openApp(page);
      await app.loadSample(2);
      await relaunchWithDataFile(page, serializeRecords({ ...buildRecords(), doses: [null] }));
      await expect(app.getControl('heading', 'This screen could not be shown')).toBeVisible();
      await createAudit(app)('render-error');
    });

    for (const [name, visitScreens] of Object.entries(sampleVisitors)) {
      test(name, async ({ app }) => {
        await app.loadSample(2);
        await visitScreens(app, createAudit(app));
      });
    }
  });
}

test('focus moves into a sheet, and back when it closes', async ({ app, page }) => {
  await app.openTab('Log');
  await app.getControl('button', 'Add a record').press('Enter');
  await expect(app.sheet.locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(app.getControl('button', 'Add a record')).toBeFocused();
});

test('with reduced motion, a sheet still opens and acts', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await app.openTab('Log');
  await app.pressButton('Add a record');
  await app.pressInSheet('Log dose');
  await expect(app.getControl('textbox', 'Amount')).toBeVisible();
});
