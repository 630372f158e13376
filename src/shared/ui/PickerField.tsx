import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { joinWithCommas } from '../text/joinText';
import { AppText } from './AppText';
import { FadePressable } from './FadePressable';
import { Field, useFieldBoxStyles } from './Field';
import type { FieldError } from './fieldError';
import { Icon, type IconSource } from './Icon';
import { ChevronDownIcon } from './icons';

type PickerFieldProps = {
  label: string;
  valueText: string;
  /** Without a leading icon the field displays a trailing chevron. */
  icon?: IconSource;
  error?: FieldError;
  onPress: () => void;
};

/** A field whose value is chosen in a dialog or a sheet. */
export const PickerField = ({
  label,
  valueText,
  icon,
  error,
  onPress,
}: PickerFieldProps): ReactElement => {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field label={label} errorMessage={error?.message}>
      <FadePressable
        aria-label={joinWithCommas(label, valueText)}
        accessibilityHint={error?.message}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[boxStyles.box, styles.box, error && boxStyles.invalid]}
      >
        {icon && <Icon source={icon} size={20} />}
        <AppText style={styles.value}>{valueText}</AppText>
        {!icon && <Icon source={ChevronDownIcon} size={18} />}
      </FadePressable>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: { gap: 8, paddingRight: 10 },
  value: { flex: 1, paddingVertical: 8 },
});
