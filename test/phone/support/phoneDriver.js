import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, Platform } from 'react-native';
import { createRecordStorage } from '../../../src/features/storage/recordStorage';
import { DATA_FILE } from '../../support/launchStore';
import { matchName } from '../../support/matchName';
import { phone } from './nativeFakes';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Daynotch');
const RootComponent = getRootComponent();

/** Runs pending promises, sheet animations and their follow-up renders. */
export async function flushPendingWork() {
  for (let step = 0; step < 3; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(250));
  }
}

export async function launchApp(storedRecords) {
  if (storedRecords) {
    await createRecordStorage(phone.files).writeRecords(storedRecords, Date.now());
  }
  render(<RootComponent />);
  await flushPendingWork();
}

/** The last match is the topmost one, as in an open sheet. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name: matchName(name) }).at(-1);
}

export async function pressControl(name, role) {
  fireEvent.press(getControl(name, role));
  await flushPendingWork();
}

export async function openSetting(name) {
  await pressControl('Settings', 'tab');
  await pressControl(name);
}

export function fillField(name, text) {
  fireEvent.changeText(screen.getByLabelText(matchName(name)), text);
}

export async function pickDate(fieldName, date) {
  await pressControl(fieldName);
  act(() => screen.UNSAFE_getByType('NativeDateTimePicker').props.onChange({ type: 'set' }, date));
  if (Platform.OS === 'ios') {
    await pressControl('Confirm');
  }
  await flushPendingWork();
}

export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushPendingWork();
}

export async function returnToForeground() {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(([type]) => type === 'change');
  act(() => listener('active'));
  await flushPendingWork();
}

export function readStoredRecords() {
  return JSON.parse(phone.files.getContent(DATA_FILE)).records;
}
