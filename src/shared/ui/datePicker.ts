import type { ComponentType } from 'react';

export type DatePickerProps = {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** Must keep its value while the picker is visible: a new value resets Android's dialog. */
  date: Date;
  /** A hint only. Callers validate the result, since some pickers ignore it. */
  maximumDate?: Date;
  is24Hour: boolean;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
};

/** The phone's date and time dialog. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
