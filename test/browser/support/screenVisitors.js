const { expect } = require('@playwright/test');
const { relaunchWithDataFile } = require('./relaunchWithDataFile');

/** Visits the screens of a fresh install, calling `inspectScreen(name)` on each. */
async function visitEmptyScreens(app, inspectScreen) {
  await expect(app.getText('A record, not medical advice')).toBeVisible();
  await inspectScreen('first-launch');
  await app.pressButton('Set up plan');
  await inspectScreen('plan-empty');
  await app.pressButton('Close');
  await inspectScreen('today-empty');
  for (const tab of ['Log', 'Trends']) {
    await app.openTab(tab);
    await inspectScreen(`${tab.toLowerCase()}-empty`);
  }
  const settings = { Reminders: 'reminders', Export: 'export', 'Backup & Recovery': 'backups' };
  for (const [setting, name] of Object.entries(settings)) {
    await app.openSetting(setting);
    await inspectScreen(`${name}-empty`);
    await app.pressButton('Back');
  }
}

async function visitFormScreens(app, inspectScreen) {
  await app.openTab('Today');
  await inspectScreen('today');
  await app.pressButton('Log dose');
  await app.selectOption('Thigh right');
  await inspectScreen('dose-form');
  await app.pressButton('Plan');
  await inspectScreen('plan-sheet');
  await app.pressInSheet('Cancel');
  await app.pressButton('Close');
  await inspectScreen('discard-sheet');
  await app.pressInSheet('Discard');

  await app.pressButton('Log body/symptom');
  await app.pressButton('Add symptom');
  await app.fillField('Symptom name', 'Hea');
  await inspectScreen('body-form');
  await app.pressButton('Close');
  await app.pressInSheet('Discard');

  await app.openSetting('Plan');
  await app.fillField('Interval', '32');
  await inspectScreen('plan-error');
  await app.fillField('Interval', '14');
  await inspectScreen('plan-form');
  await app.saveForm();
  await app.openSetting('Plan');
  await app.pressButton('Earlier plans');
  await inspectScreen('earlier-plans');
  await app.pressButton('Make active');
}

async function visitHistoryScreens(app, inspectScreen) {
  await app.openTab('Log');
  await inspectScreen('log');
  await app.pressButton('Calendar');
  await inspectScreen('calendar');
  await app.pressButton('Calendar');
  await app.openTab('Trends');
  await app.root.getByRole('slider').first().click();
  await inspectScreen('trends');
  await app.root.getByRole('slider').last().click();
  await inspectScreen('trends-symptoms');
  await app.selectOption('All');
  await inspectScreen('trends-all');

  await app.openTab('Log');
  await app.swipeLeft(app.bodyRows.first());
  await inspectScreen('log-swiped');
  await app.pressButton('Delete');
  await inspectScreen('delete-sheet');
  await app.pressInSheet('Delete');
  await app.pressButton('Search');
  await app.selectOption('Custom');
  await inspectScreen('log-search-undo');
  await app.pressButton('Dismiss');
}

async function visitSettingsScreens(app, inspectScreen) {
  await app.openSetting('Reminders');
  await app.getControl('switch', 'Reminders').click();
  await expect(app.getText('Scheduled through')).toBeVisible();
  await inspectScreen('reminders');
  await app.pressButton('Back');
  await inspectScreen('settings');
  await app.pressButton('Export');
  await inspectScreen('export');
  await app.pressButton('Back');
  await app.pressButton('Backup & Recovery');
  await expect(app.getControl('button', 'Restore').first()).toBeVisible();
  await inspectScreen('backups');
  await app.getControl('button', 'Restore').first().click();
  await inspectScreen('restore-sheet');
  await app.pressInSheet('Cancel');
  await app.pressButton('Back');
  await app.pressButton('Clear All Data');
  await inspectScreen('clear-data');
  await app.pressButton('Back');
  await app.pressButton('About');
  await inspectScreen('about');
  await app.pressButton('Open-source licences');
  await inspectScreen('licenses');
  await app.pressButton('Back');
  await app.pressButton('Back');
}

async function visitRecoveryScreens(app, inspectScreen) {
  await app.damageDataFile();
  await app.page.reload();
  await expect(app.getText('Newest valid backup')).toBeVisible();
  await inspectScreen('damaged');

  await relaunchWithDataFile(app.page, '{"format":"daynotch","schemaVersion":2}');
  await expect(app.getControl('heading', 'Update Daynotch')).toBeVisible();
  await app.pressButton('Try again');
  await expect(app.alert).toBeVisible();
  await inspectScreen('newer-version');
}

async function visitFailedWipeScreens(app, inspectScreen) {
  // The notification stand-in stores its state here, so cancelling fails until the next reload.
  await app.page.evaluate(() => {
    window.Storage.prototype.setItem = () => {
      throw new Error('setItem is disabled');
    };
  });
  await app.openSetting('Clear All Data');
  await app.fillField('Type DELETE', 'DELETE');
  await app.pressButton('Erase everything');
  await expect(app.getControl('heading', 'Erasing did not finish')).toBeVisible();
  await inspectScreen('wipe-incomplete');

  await app.page.reload();
  await expect(app.toast).toHaveText('All data erased');
  await app.panel.getByRole('button', { name: 'Damage data file' }).click();
  await expect(app.files).toHaveCount(1);
  await app.page.reload();
  await expect(app.getControl('button', 'Start empty')).toBeVisible();
  await inspectScreen('damaged-without-backup');
}

async function visitExportProgress(app, inspectScreen) {
  // A capture that never finishes keeps the progress screen open.
  await app.page.evaluate(() => {
    window.HTMLImageElement.prototype.decode = () => new Promise(() => {});
  });
  await app.openSetting('Export');
  await app.pressButton('Create and share');
  await expect(app.getControl('progressbar', /^Page 1 of/)).toBeVisible();
  await inspectScreen('export-progress');
}

module.exports = {
  visitEmptyScreens,
  visitFormScreens,
  visitHistoryScreens,
  visitSettingsScreens,
  visitRecoveryScreens,
  visitFailedWipeScreens,
  visitExportProgress,
};
