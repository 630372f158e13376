import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecordType } from '../../features/records/model';
import { createStylesHook } from '../../shared/theme/themeContext';

/** A circle for a dose, a square for a measurement and a triangle for a symptom. */
export const RecordMark = ({ type }: { type: RecordType }): ReactElement => (
  <View style={useStyles()[type]} />
);

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    dose: { width: 7, height: 7, borderRadius: 4, backgroundColor: palette.dose },
    body: { width: 7, height: 7, borderRadius: 1, backgroundColor: palette.body },
    symptom: {
      borderLeftWidth: 4,
      borderRightWidth: 4,
      borderBottomWidth: 7,
      borderLeftColor: 'transparent',
      borderRightColor: 'transparent',
      borderBottomColor: palette.symptom,
    },
  }),
);
