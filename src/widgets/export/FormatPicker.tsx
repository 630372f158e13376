import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, RADII } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import { IconBadge } from '../../shared/ui/IconBadge';
import { FileTextIcon, TableIcon } from '../../shared/ui/icons';
import { SpringPressable } from '../../shared/ui/SpringPressable';
import { useIsLargeText } from '../../shared/ui/useLayoutMetrics';

const FORMATS = ['pdf', 'csv'] as const;
const FORMAT_ICONS = { pdf: FileTextIcon, csv: TableIcon };

export type ExportFormat = (typeof FORMATS)[number];

type FormatPickerProps = { value: ExportFormat; onChange: (format: ExportFormat) => void };

export const FormatPicker = ({ value, onChange }: FormatPickerProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t('export.format')}
      style={[styles.group, !isLargeText && styles.row]}
    >
      {FORMATS.map(format => (
        <SpringPressable
          key={format}
          role="radio"
          aria-label={t(`export.formats.${format}.name`)}
          aria-checked={format === value}
          accessibilityHint={t(`export.formats.${format}.purpose`)}
          onPress={() => onChange(format)}
          style={[styles.card, !isLargeText && styles.column, format === value && styles.selected]}
        >
          <IconBadge icon={FORMAT_ICONS[format]} tone="accent" />
          <AppText variant="heading" style={styles.name}>
            {t(`export.formats.${format}.name`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`export.formats.${format}.purpose`)}
          </AppText>
        </SpringPressable>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    group: { gap: 8 },
    row: { flexDirection: 'row' },
    column: { flex: 1 },
    card: {
      padding: CARD_PADDING,
      borderRadius: RADII.card,
      borderWidth: 2,
      borderColor: palette.card,
      backgroundColor: palette.card,
    },
    selected: { borderColor: palette.accent },
    name: { marginTop: 8 },
  }),
);
