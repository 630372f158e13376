import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_PADDING, CONTROL_HEIGHT, GAP, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/themeContext';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

type FieldProps = { label?: string; counter?: string; errorMessage?: string; children: ReactNode };

/** Places a label above a control and its error below it. */
export const Field = ({ label, counter, errorMessage, children }: FieldProps): ReactElement => {
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      {label !== undefined && (
        // The control has the same accessible name, so a screen reader skips this row.
        <View aria-hidden style={styles.labelRow}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          {counter !== undefined && (
            <AppText variant="label" color={errorMessage ? 'error' : 'textSecondary'}>
              {counter}
            </AppText>
          )}
        </View>
      )}
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="error" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
};

type FieldRowProps = {
  /** The minimum width of each child at the default text size. Spare width is shared equally. */
  minWidths?: number[];
  children: ReactNode;
};

/** Places fields side by side, and stacks them if they do not fit. */
export const FieldRow = ({ minWidths = [120, 120], children }: FieldRowProps): ReactElement => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => (
        <View style={[styles.cell, { flexBasis: minWidths[index] * fontScale }]}>{child}</View>
      ))}
    </View>
  );
};

export const useFieldBoxStyles = createStylesHook(palette =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: CARD_PADDING - 2,
      borderRadius: RADII.control,
      borderWidth: 2,
      borderColor: palette.input,
      backgroundColor: palette.input,
    },
    focused: { borderColor: palette.accent },
    invalid: { borderColor: palette.error },
  }),
);

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: CARD_PADDING,
  },
  error: { paddingLeft: CARD_PADDING },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: GAP },
  cell: { flexGrow: 1, flexShrink: 1 },
});
