import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { joinWithCommas } from '../text/joinText';
import { MIN_TARGET_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/themeContext';
import { TEXT_VARIANTS } from '../theme/typography';
import { AppText } from './AppText';
import { Field, useFieldBoxStyles } from './Field';
import type { FieldError } from './fieldError';
import { Icon, type IconSource } from './Icon';

type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  isLabelHidden?: boolean;
  unit?: string;
  counter?: string;
  icon?: IconSource;
  error?: FieldError;
  onFocus?: () => void;
};

export const TextField = ({
  label,
  isLabelHidden,
  unit,
  counter,
  icon,
  error,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const palette = usePalette();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = isFocused && error?.isIncomplete ? undefined : error?.message;

  return (
    <Field label={isLabelHidden ? undefined : label} counter={counter} errorMessage={errorMessage}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          errorMessage !== undefined && boxStyles.invalid,
        ]}
      >
        {icon && <Icon source={icon} size={20} />}
        <TextInput
          aria-label={joinWithCommas(label, unit)}
          accessibilityHint={errorMessage}
          // Keeps entries out of the system's autofill service.
          autoComplete="off"
          importantForAutofill="no"
          placeholderTextColor={palette.textSecondary}
          {...inputProps}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: palette.text }]}
        />
        {unit !== undefined && (
          <AppText aria-hidden color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The surrounding box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 60, maxHeight: 180, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});
