const { expect } = require('@playwright/test');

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
}

module.exports = {
  visitEmptyScreens,
  visitFormScreens,
  visitHistoryScreens,
  visitSettingsScreens,
  visitRecoveryScreens,
};
