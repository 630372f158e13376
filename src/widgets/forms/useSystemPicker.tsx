import { useState, type ReactElement } from 'react';
import { useAppSelector, useDevice } from '../../features/state/hooks';
import { selectRegion, selectToday } from '../../features/state/selectors';
import {
  toEpochMs,
  toLocalDate,
  toLocalTime,
  type LocalDate,
  type LocalTime,
} from '../../shared/dates/localDate';
import type { DatePickerProps } from '../../shared/ui/datePicker';

/** `element` must be rendered for `openPicker` to have an effect. */
type SystemPicker = { openPicker: () => void; element: ReactElement };

function useSystemPicker({
  onConfirm,
  ...pickerProps
}: Pick<DatePickerProps, 'mode' | 'date' | 'maximumDate' | 'onConfirm'>): SystemPicker {
  const { DatePicker } = useDevice();
  const { uses24HourClock } = useAppSelector(selectRegion);
  const [isVisible, setIsVisible] = useState(false);
  const element = (
    <DatePicker
      {...pickerProps}
      isVisible={isVisible}
      is24Hour={uses24HourClock}
      onCancel={() => setIsVisible(false)}
      onConfirm={date => {
        // Android reopens the dialog if it renders with a new date while still visible.
        setIsVisible(false);
        onConfirm(date);
      }}
    />
  );
  return { openPicker: () => setIsVisible(true), element };
}

export function useDatePicker(
  date: LocalDate,
  onChange: (date: LocalDate) => void,
  maxDate?: LocalDate,
): SystemPicker {
  return useSystemPicker({
    mode: 'date',
    // Noon keeps the date stable if the dialog and Hermes disagree about a historical UTC offset.
    date: new Date(toEpochMs(date, '12:00')),
    maximumDate: maxDate && date <= maxDate ? new Date(toEpochMs(maxDate, '23:59')) : undefined,
    onConfirm: picked => onChange(toLocalDate(picked.getTime())),
  });
}

export function useTimePicker(time: LocalTime, onChange: (time: LocalTime) => void): SystemPicker {
  // Clocks do not change on this date, so every wall-clock time exists on it.
  const referenceDate = `${useAppSelector(selectToday).slice(0, 4)}-01-02`;
  return useSystemPicker({
    mode: 'time',
    date: new Date(toEpochMs(referenceDate, time)),
    onConfirm: picked => onChange(toLocalTime(picked.getTime())),
  });
}
