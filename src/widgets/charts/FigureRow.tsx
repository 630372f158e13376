import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';

type FigureRowProps = { figures: { label: string; value: string }[] };

export const FigureRow = ({ figures }: FigureRowProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="button" weight="semibold">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 8,
      paddingVertical: 8,
      paddingLeft: 14,
      paddingRight: 4,
      borderRadius: 20,
      backgroundColor: palette.input,
    },
    figure: { flexGrow: 1 },
  }),
);
