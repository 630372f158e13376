const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Returns Playwright launch options for the installed Chromium. */
function getLaunchOptions() {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}

/** Calls `task` with a browser, and closes the browser afterwards. */
async function runWithChromium(task) {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await task(browser);
  } finally {
    await browser.close();
  }
}

module.exports = { getLaunchOptions, runWithChromium };
