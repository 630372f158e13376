import { NativeModules } from 'react-native';
import { NOW } from '../../support/builders';
import { notifeeNativeModule, resetPhone } from './nativeFakes';

NativeModules.NotifeeApiModule = notifeeNativeModule;

jest.mock('@dr.pogodin/react-native-fs', () => require('./nativeFakes').fileSystemModule);
jest.mock('@react-native-documents/picker', () => require('./nativeFakes').documentPickerModule);
jest.mock('react-native-share', () => require('./nativeFakes').shareModule);
jest.mock('react-native-view-shot', () => require('./nativeFakes').viewShotModule);
jest.mock('react-native-restart', () => ({
  restart: () => (require('./nativeFakes').phone.restartCount += 1),
}));
jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  ...require('react-native-localize/mock/jest'),
  getTimeZone: () => require('./nativeFakes').phone.timeZone,
}));

// Unlike the preset's mock, this one calls `onDismiss`, and like the real one only on iOS.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useRef } = require('react');
  const Modal = ({ visible, onDismiss, children }) => {
    const wasVisibleRef = useRef(visible);
    useEffect(() => {
      if (wasVisibleRef.current && !visible && require('react-native').Platform.OS === 'ios') {
        onDismiss?.();
      }
      wasVisibleRef.current = visible;
    });
    return visible ? children : null;
  };
  return { __esModule: true, default: Modal };
});

resetPhone();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetPhone();
});
