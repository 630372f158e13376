import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { buildRecords } from '../support/builders';
import { DATA_FILE } from '../support/launchStore';
import { phone } from './support/nativeFakes';
import {
  fillField,
  flushPendingWork,
  getControl,
  launchApp,
  openSetting,
  performAccessibilityAction,
  pressControl,
  readStoredRecords,
} from './support/phoneDriver';

const RECORDS = buildRecords({
  plans: [{}, {}],
  doses: [{}],
  bodyDays: [
    { date: '2027-01-02', weightKg: 90, symptoms: { Tired: 2 } },
    { date: '2027-01-05', weightKg: 88 },
  ],
});

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressBackButton() {
  const [, listener] = addBackListener.mock.calls.at(-1);
  act(() => {
    listener();
  });
  await flushPendingWork();
}

async function launchWithDataFile(transformContent) {
  await launchApp(RECORDS);
  screen.unmount();
  phone.files.setContent(DATA_FILE, transformContent(String(phone.files.getContent(DATA_FILE))));
  await launchApp();
}

const getHeading = name => getControl(name, 'heading');

test.each([
  ['Log dose', 'Today', ['Log dose']],
  ['Log body/symptom', 'Today', ['Log body/symptom']],
  ['Edit dose', 'Log', [/2.5 mg · Injection/]],
  ['Edit body/symptom', 'Log', ['Calendar', 'Tuesday, January 5', 'Day, 88 kg']],
  ['Weight kg', 'Trends', []],
  ['Earlier plans', 'Settings', ['Plan', 'Earlier plans']],
  ['Reminders', 'Settings', ['Reminders']],
  ['Export', 'Settings', ['Export']],
  ['Backup & Recovery', 'Settings', ['Backup & Recovery']],
  ['Open-source licences', 'Settings', ['About', 'Open-source licences']],
  ['Clear All Data', 'Settings', ['Clear All Data']],
])('the screen with the heading "%s" opens', async (heading, tab, buttonNames) => {
  await launchApp(RECORDS);
  await pressControl(tab, 'tab');
  for (const name of buttonNames) {
    await pressControl(name);
  }
  expect(getHeading(heading)).toBeOnTheScreen();
});

describe('blocking screens', () => {
  test('a damaged file is recovered from the latest save', async () => {
    await launchWithDataFile(content => content.slice(0, 100));
    await pressControl('Restore');
    expect(readStoredRecords()).toEqual(RECORDS);
  });

  test('a newer file asks for an update', async () => {
    await launchWithDataFile(content => content.replace('"schemaVersion":1', '"schemaVersion":2'));
    expect(getHeading('Update Daynotch')).toBeOnTheScreen();
  });

  test('a failed wipe says so', async () => {
    await launchApp(RECORDS);
    phone.files.deletePath = async () => {};
    await openSetting('Clear All Data');
    fillField('Type DELETE', 'DELETE');
    await pressControl('Erase everything');
    expect(getHeading('Erasing did not finish')).toBeOnTheScreen();
  });

  test('a render error leads to Backup & Recovery, where a restore reopens the app', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await launchApp(RECORDS);
    screen.unmount();
    await launchApp({ ...RECORDS, doses: [null] });
    await pressControl('Backup & Recovery');
    await pressControl('Restore');
    await pressControl('Restore');
    consoleError.mockRestore();
    expect(screen.getByText('Next planned date')).toBeOnTheScreen();
  });
});

describe('with a screen reader', () => {
  beforeEach(() => launchApp(RECORDS));

  test('a row is deleted through its accessibility action', async () => {
    await pressControl('Log', 'tab');
    await performAccessibilityAction(getControl(/2.5 mg · Injection/), 'delete');
    await pressControl('Delete');
    expect(readStoredRecords().doses).toEqual([]);
  });

  test('the values of a chart can be stepped through', async () => {
    await pressControl('Trends', 'tab');
    await performAccessibilityAction(getControl('Weight chart in kg', 'adjustable'), 'decrement');
    expect(getControl('Weight chart in kg', 'adjustable')).toHaveAccessibilityValue({
      text: 'Sat, Jan 2 · 90 kg',
    });
  });

  test('a field error is announced', async () => {
    await pressControl('Log dose');
    fillField('Amount', 'two');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Enter just a number, in mg.',
    );
  });

  test('a toast is announced', async () => {
    await pressControl('Log dose');
    await pressControl('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Dose saved');
  });
});

describe('the back button', () => {
  beforeEach(() => launchApp(RECORDS));

  test('returns from another tab to Today', async () => {
    await pressControl('Trends', 'tab');
    await pressBackButton();
    expect(getControl('Today', 'tab')).toBeSelected();
  });

  test('asks before leaving a changed form', async () => {
    await pressControl('Log dose');
    fillField('Notes', 'Unsaved');
    await pressBackButton();
    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
