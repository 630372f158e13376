const fs = require('node:fs/promises');
const { expect } = require('@playwright/test');
const { matchName } = require('../../support/matchName');

/** Operates the preview through roles and accessible names, as a screen reader does. */
class AppDriver {
  constructor(page) {
    this.page = page;
    this.root = page.locator('#app');
    this.panel = page.locator('#panel');
    this.sheet = this.root.getByRole('dialog');
    this.toast = this.root.getByRole('status');
    this.alert = this.root.getByRole('alert');
    this.doseRows = this.root.getByRole('button', { name: /^\d+:\d\d.* mg · / });
    this.bodyRows = this.root.getByRole('button', { name: /^Day, / });
    this.files = this.panel.getByRole('list', { name: 'Files' }).getByRole('listitem');
    this.notifications = this.panel
      .getByRole('list', { name: 'Scheduled notifications' })
      .getByRole('listitem');
  }

  getControl(role, name) {
    return this.root.getByRole(role, { name: matchName(name) });
  }

  /** Finds text on the focused screen only. */
  getText(text) {
    return this.root.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  async pressButton(name) {
    await this.getControl('button', name).click();
  }

  async pressInSheet(name, role = 'button') {
    await this.sheet.getByRole(role, { name: matchName(name) }).click();
    await expect(this.sheet).toBeHidden();
  }

  async selectOption(name) {
    await this.getControl('radio', name).last().click();
  }

  async fillField(name, text) {
    await this.getControl('textbox', name).last().fill(text);
  }

  /** Sets a date (YYYY-MM-DD) or a time (HH:mm) through the picker. */
  async pickValue(fieldName, value) {
    await this.pressButton(fieldName);
    await this.root.getByLabel('Picker value').fill(value);
    await this.pressButton('Confirm');
  }

  async openTab(name) {
    await this.getControl('tab', name).click();
  }

  async openSetting(name) {
    await this.openTab('Settings');
    await this.pressButton(name);
  }

  async saveForm() {
    await this.pressButton('Save');
    await expect(this.getControl('button', 'Save')).toBeHidden();
  }

  async createPlan({
    name = 'My weekly plan',
    route = 'Injection',
    amount = '2.5',
    interval = '7',
    date,
    time = '09:00',
  } = {}) {
    await this.openSetting('Plan');
    await this.fillField('Name', name);
    await this.selectOption(route);
    await this.fillField('Usual dose', amount);
    await this.fillField('Interval', interval);
    if (date) {
      await this.pickValue('Anchor date', date);
    }
    await this.pickValue('Anchor time', time);
    await this.saveForm();
  }

  /** Each argument maps a control's name to its value; `options` lists radio buttons to select. */
  async fillForm({ pickers = {}, fields = {}, options = [], symptoms = {} }) {
    for (const [name, value] of Object.entries(pickers)) {
      await this.pickValue(name, value);
    }
    for (const [name, text] of Object.entries(fields)) {
      await this.fillField(name, text);
    }
    for (const name of options) {
      await this.selectOption(name);
    }
    for (const [name, severity] of Object.entries(symptoms)) {
      await this.pressButton('Add symptom');
      await this.fillField('Symptom name', name);
      await this.selectOption(`Severity ${severity}`);
    }
  }

  async logDose(values = {}) {
    await this.logEntry('Log dose', values);
  }

  async logBody(values) {
    await this.logEntry('Log body/symptom', values);
  }

  async logEntry(buttonName, values) {
    await this.openTab('Today');
    await this.pressButton(buttonName);
    await this.fillForm(values);
    await this.saveForm();
  }

  async swipeLeft(row) {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.move(x + width - 30, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 180, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Presses a button that shares a file, and returns that file. */
  async downloadFile(buttonName = 'Create and share') {
    const downloadEvent = this.page.waitForEvent('download', { timeout: 100_000 });
    await this.pressButton(buttonName);
    const download = await downloadEvent;
    return { name: download.suggestedFilename(), buffer: await fs.readFile(await download.path()) };
  }

  async pickBackupFile(content, name = 'backup.json') {
    const chooserEvent = this.page.waitForEvent('filechooser');
    await this.pressButton('Restore from a file');
    await (
      await chooserEvent
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  async restoreFile(content) {
    await this.pickBackupFile(content);
    await this.pressInSheet('Restore');
    await expect(this.toast).toHaveText('Records restored');
  }

  /** Relaunches the app and returns the records that it loaded, through a backup file. */
  async readStoredRecords() {
    await this.page.reload();
    await this.openSetting('Backup & Recovery');
    const { buffer } = await this.downloadFile('Export a backup file');
    await this.pressButton('Back');
    return JSON.parse(buffer).records;
  }

  async loadSample(yearCount) {
    await this.panel.getByRole('button', { name: `Load ${yearCount} years` }).click();
    await expect(this.getText('Next planned date')).toBeVisible();
  }

  async damageDataFile() {
    const dataFile = this.files.filter({ hasText: '/data.json' });
    const intactEntry = await dataFile.textContent();
    await this.panel.getByRole('button', { name: 'Damage data file' }).click();
    await expect(dataFile).not.toHaveText(intactEntry);
  }

  async returnToForeground() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
}

module.exports = { AppDriver };
