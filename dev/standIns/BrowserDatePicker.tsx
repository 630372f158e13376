import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { toLocalDate, toLocalTime } from '../../src/shared/dates/localDate';
import type { DatePickerProps } from '../../src/shared/ui/datePicker';

/** Like Android's time dialog, it does not enforce `maximumDate` on a typed value. */
export const BrowserDatePicker = ({
  isVisible,
  mode,
  date,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement | null => {
  if (!isVisible) {
    return null;
  }
  const fields = { date: toLocalDate(date.getTime()), time: toLocalTime(date.getTime()) };

  const submitValue = (form: HTMLFormElement): void => {
    const picked = { ...fields, [mode]: new FormData(form).get(mode) };
    const pickedDate = new Date(`${picked.date}T${picked.time}`);
    if (!Number.isNaN(pickedDate.getTime())) {
      onConfirm(pickedDate);
    }
  };

  return (
    <Modal transparent aria-label="System picker" onRequestClose={onCancel}>
      <div className="picker-backdrop">
        <form
          className="picker"
          noValidate
          onSubmit={event => {
            event.preventDefault();
            submitValue(event.currentTarget);
          }}
        >
          <input
            className="control"
            type={mode}
            name={mode}
            aria-label="Picker value"
            defaultValue={fields[mode]}
            max={maximumDate && toLocalDate(maximumDate.getTime())}
          />
          <button className="control" type="button" onClick={onCancel}>
            Cancel
          </button>
          <button className="control" type="submit">
            Confirm
          </button>
        </form>
      </div>
    </Modal>
  );
};
