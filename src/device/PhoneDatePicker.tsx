import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';
import { usePalette } from '../shared/theme/themeContext';
import type { DatePickerProps } from '../shared/ui/datePicker';

export const PhoneDatePicker = ({
  onConfirm,
  onCancel,
  ...pickerProps
}: DatePickerProps): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();
  const isDark = useColorScheme() === 'dark';
  const pickedDateRef = useRef<Date | null>(null);

  // Android's picker is memoized while open, so it would otherwise call a stale callback.
  const onConfirmRef = useRef(onConfirm);
  useEffect(() => {
    onConfirmRef.current = onConfirm;
  });

  if (Platform.OS === 'android') {
    return (
      <ModalDateTimePicker
        {...pickerProps}
        onConfirm={date => onConfirmRef.current(date)}
        onCancel={onCancel}
      />
    );
  }

  // iOS cannot present a sheet while this modal is closing, so the date is reported afterwards.
  const closeWithDate = (date: Date): void => {
    pickedDateRef.current = date;
    onCancel();
  };
  const reportPickedDate = (): void => {
    if (pickedDateRef.current) {
      onConfirm(pickedDateRef.current);
      pickedDateRef.current = null;
    }
  };

  return (
    <ModalDateTimePicker
      {...pickerProps}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
      isDarkModeEnabled={isDark}
      accentColor={palette.accent}
      buttonTextColorIOS={palette.accent}
      confirmTextIOS={t('common.confirm')}
      cancelTextIOS={t('common.cancel')}
      modalPropsIOS={{ onDismiss: reportPickedDate }}
      onConfirm={closeWithDate}
      onCancel={onCancel}
    />
  );
};
