import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';

export const SymptomTags = ({ labels }: { labels: string[] }): ReactElement | null => {
  const styles = useStyles();
  return labels.length === 0 ? null : (
    <View style={styles.tags}>
      {labels.map(label => (
        <View key={label} style={styles.tag}>
          <AppText variant="caption" weight="medium" color="symptom">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 2 },
    tag: {
      maxWidth: '100%',
      paddingHorizontal: 10,
      paddingVertical: 3,
      borderRadius: 12,
      backgroundColor: palette.symptomTint,
    },
  }),
);
