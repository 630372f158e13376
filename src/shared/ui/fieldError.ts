export type FieldError = {
  message: string;
  /** True if further typing can make the value valid. Such an error is displayed on blur. */
  isIncomplete?: boolean;
};
