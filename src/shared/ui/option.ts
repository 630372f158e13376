import type { IconSource } from './Icon';

/** One choice of a chip group, a segmented control or an option sheet. */
export type Option<Value> = {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconSource;
  /** Defaults to `label`. */
  accessibleName?: string;
};
