import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SITES, type Site } from '../../features/records/model';
import { Chip } from '../../shared/ui/Chip';
import { Field } from '../../shared/ui/Field';
import { CheckIcon } from '../../shared/ui/icons';
import { useIsLargeText } from '../../shared/ui/useLayoutMetrics';

type SitePickerProps = { value: Site | null; onChange: (site: Site | null) => void };

/** Pressing the selected site clears it. */
export const SitePicker = ({ value, onChange }: SitePickerProps): ReactElement => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Field label={t('dose.site')}>
      <View role="radiogroup" aria-label={t('dose.site')} style={styles.grid}>
        {SITES.map(site => (
          <Chip
            key={site}
            label={t(`records.sites.${site}`)}
            fill="input"
            icon={site === value ? CheckIcon : undefined}
            isSelected={site === value}
            onPress={() => onChange(site === value ? null : site)}
            style={isLargeText ? styles.fullWidth : styles.halfWidth}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  halfWidth: { flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
});
