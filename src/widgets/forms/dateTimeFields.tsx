import type { ReactElement } from 'react';
import { useAppSelector, useFormatter } from '../../features/state/hooks';
import { selectToday } from '../../features/state/selectors';
import { splitDate, type LocalDate, type LocalTime } from '../../shared/dates/localDate';
import type { FieldError } from '../../shared/ui/fieldError';
import { CalendarIcon, ClockIcon } from '../../shared/ui/icons';
import { PickerField } from '../../shared/ui/PickerField';
import { useDatePicker, useTimePicker } from './useSystemPicker';

/** `FieldRow.minWidths` for a date field beside a time field. */
export const DATE_TIME_MIN_WIDTHS = [172, 136];

type FieldProps<Value> = {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: FieldError;
};

export const DateField = ({
  label,
  value,
  onChange,
  error,
  maxDate,
}: FieldProps<LocalDate> & { maxDate?: LocalDate }): ReactElement => {
  const formatter = useFormatter();
  const picker = useDatePicker(value, onChange, maxDate);
  const isCurrentYear = splitDate(useAppSelector(selectToday)).year === splitDate(value).year;
  const valueText = formatter.formatDate(value, { weekday: isCurrentYear ? 'short' : undefined });
  return (
    <>
      <PickerField
        label={label}
        valueText={valueText}
        icon={CalendarIcon}
        error={error}
        onPress={picker.openPicker}
      />
      {picker.element}
    </>
  );
};

export const TimeField = ({
  label,
  value,
  onChange,
  error,
}: FieldProps<LocalTime>): ReactElement => {
  const formatter = useFormatter();
  const picker = useTimePicker(value, onChange);
  return (
    <>
      <PickerField
        label={label}
        valueText={formatter.formatTime(value)}
        icon={ClockIcon}
        error={error}
        onPress={picker.openPicker}
      />
      {picker.element}
    </>
  );
};
