// Captures the README's screenshots from the preview, with two years of sample data.
import { AppDriver } from '../test/browser/support/appDriver';
import { NOW } from '../test/support/builders';
import { runWithChromium } from './chromium';
import { runWithPreviewServer } from './previewServer';

const ANIMATION_SETTLE_MS = 500;

async function captureScreenshots(browser, url) {
  const page = await browser.newPage({
    viewport: { width: 1000, height: 880 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
  });
  const app = new AppDriver(page);

  async function saveScreenshot(name) {
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await app.root.screenshot({
      path: `docs/screenshots/${name}.png`,
      omitBackground: true,
      style: 'html { background: none !important } #app { box-shadow: none !important }',
    });
  }

  await page.clock.install({ time: NOW });
  await page.goto(url);
  await app.loadSample(2);
  await saveScreenshot('today');
  await app.pressButton('Log dose');
  await saveScreenshot('dose');
  await app.pressButton('Close');
  await app.openTab('Log');
  await saveScreenshot('log');
  await app.openTab('Trends');
  await saveScreenshot('trends');
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openSetting('Export');
  await saveScreenshot('export-dark');
}

runWithPreviewServer(url => runWithChromium(browser => captureScreenshots(browser, url)));
