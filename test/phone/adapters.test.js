import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { serializeRecords } from '../../src/features/storage/fileFormat';
import { buildRecords } from '../support/builders';
import { phone, viewShotModule } from './support/nativeFakes';
import {
  fillField,
  getControl,
  launchApp,
  openSetting,
  pickDate,
  pressControl,
  readStoredRecords,
  returnToForeground,
} from './support/phoneDriver';

const RECORDS = buildRecords({
  plans: [{}],
  doses: [{ notes: 'مرحبا, "é"' }],
  bodyDays: [{ date: '2027-01-02', weightKg: 88 }],
});

async function enableReminders() {
  await launchApp(RECORDS);
  await openSetting('Reminders');
  await pressControl('Reminders', 'switch');
}

async function startExport(format) {
  await openSetting('Export');
  await pressControl(format, 'radio');
  await pressControl('Create and share');
}

const listTriggers = () => [...phone.triggers.values()];
const readSharedFile = encoding =>
  phone.files.getContent(phone.sharedFiles[0].path).toString(encoding);

test('loading the entry file touches no storage', () => {
  jest.isolateModules(() => {
    require('react-native').NativeModules.NotifeeApiModule =
      require('./support/nativeFakes').notifeeNativeModule;
    require('../../index');
  });
  expect(phone.files.getOperationCount()).toBe(0);
});

test('a launch excludes the data directory from cloud backup', async () => {
  await launchApp();
  expect(phone.backupExclusions).toContain('/documents/daynotch');
});

test('two saves in a row are both stored', async () => {
  await launchApp();
  for (const amount of ['1', '2,5']) {
    await pressControl('Log dose');
    fillField('Amount', amount);
    await pressControl('Oral', 'radio');
    await pressControl('Save');
  }
  expect(readStoredRecords().doses.map(dose => dose.amountMg)).toEqual([1, 2.5]);
});

test('the system picker sets a date', async () => {
  await launchApp(RECORDS);
  await pressControl('Log body/symptom');
  await pickDate('Date', new Date(2027, 0, 2, 12));
  expect(screen.getByLabelText('Weight, kg')).toHaveDisplayValue('88');
});

test('eight neutral reminders will fire, without the exact-alarm permission', async () => {
  await enableReminders();
  const reminders = listTriggers().map(({ notification: { title, body }, willFire }) => ({
    title,
    body,
    willFire,
  }));
  expect(reminders).toEqual(
    Array(8).fill({ title: undefined, body: 'Scheduled entry reminder', willFire: true }),
  );
});

test('reminders become exact once exact alarms are allowed', async () => {
  await enableReminders();
  phone.allowsExactAlarms = true;
  await returnToForeground();
  const { SET_EXACT_AND_ALLOW_WHILE_IDLE } = require('@notifee/react-native').AlarmType;
  expect(listTriggers().map(({ trigger }) => trigger.alarmManager.type)).toEqual(
    Array(8).fill(SET_EXACT_AND_ALLOW_WHILE_IDLE),
  );
});

test('turning reminders off cancels their triggers', async () => {
  await enableReminders();
  await pressControl('Reminders', 'switch');
  expect(listTriggers()).toEqual([]);
});

test('a blocked channel denies reminders on Android only', async () => {
  phone.isChannelBlocked = true;
  await enableReminders();
  expect(readStoredRecords().preferences.reminderEnabled).toBe(Platform.OS === 'ios');
});

test('a CSV is shared, and stays readable after the sheet closes', async () => {
  await launchApp(RECORDS);
  await startExport('CSV');
  expect(phone.sharedFiles).toMatchObject([{ type: 'text/csv' }]);
  expect(readSharedFile('utf8')).toContain('"مرحبا, ""é"""\r\n');
});

test('dismissing the share sheet displays nothing', async () => {
  await launchApp(RECORDS);
  await startExport('CSV');
  expect(screen.queryByText(/could not/)).toBeNull();
});

test('the next launch deletes a shared file', async () => {
  await launchApp(RECORDS);
  await startExport('CSV');
  screen.unmount();
  await launchApp();
  expect(phone.files.listFilePaths()).not.toContain(phone.sharedFiles[0].path);
});

test('a PDF is assembled from the captured page and shared', async () => {
  await launchApp(RECORDS);
  await startExport('PDF');

  expect(phone.sharedFiles).toMatchObject([{ type: 'application/pdf' }]);
  expect(readSharedFile('latin1')).toMatch(/^%PDF-1\.4[^]*\/Width 1240\/Height 1755[^]*%%EOF\n$/);
});

test('Arabic on a PDF page is laid out by the platform', async () => {
  // A capture that never finishes keeps the page mounted.
  jest.spyOn(viewShotModule, 'captureRef').mockReturnValueOnce(new Promise(() => {}));
  await launchApp(RECORDS);
  await startExport('PDF');
  const spans = screen.UNSAFE_getAllByType('RNSVGTSpan').filter(span => span.props.inlineSize);
  expect(spans.map(span => span.props.content)).toEqual([expect.stringContaining('مرحبا')]);
});

test('a picked backup file is restored', async () => {
  phone.pickedContent = serializeRecords(RECORDS);
  await launchApp();
  await pressControl('Restore from a file');
  await pressControl('Restore');
  expect(readStoredRecords()).toEqual(RECORDS);
});

test('cancelling the file picker displays nothing', async () => {
  await launchApp();
  await pressControl('Restore from a file');
  expect(screen.queryByText(/Nothing was changed/)).toBeNull();
});

test('a wipe leaves no file and no trigger', async () => {
  await enableReminders();
  await pressControl('Back');
  await startExport('CSV');
  await pressControl('Back');
  await pressControl('Clear All Data');
  fillField('Type DELETE', 'DELETE');
  await pressControl('Erase everything');

  expect([...phone.files.listFilePaths(), ...listTriggers()]).toEqual([]);
  expect(getControl('Set up plan')).toBeOnTheScreen();
});

test('a change of zone restarts the app only after the open form is saved', async () => {
  await launchApp(RECORDS);
  await pressControl('Log dose');
  fillField('Notes', 'Typed before landing');
  phone.timeZone = 'Asia/Tokyo';
  await returnToForeground();
  expect(phone.restartCount).toBe(0);

  await pressControl('Save');
  await returnToForeground();
  expect(phone.restartCount).toBe(1);
});
