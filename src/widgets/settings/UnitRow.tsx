import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LengthUnit, WeightUnit } from '../../features/records/model';
import { AppText } from '../../shared/ui/AppText';
import { LIST_ROW_LAYOUT } from '../../shared/ui/ListRow';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';

type UnitRowProps<Unit> = {
  label: string;
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
};

export const UnitRow = <Unit extends WeightUnit | LengthUnit>({
  label,
  units,
  value,
  onChange,
}: UnitRowProps<Unit>): ReactElement => {
  const { t } = useTranslation();
  const unitNames = t('records.units', { returnObjects: true });
  const options = units.map(unit => ({ value: unit, label: unitNames[unit] }));
  return (
    <View style={styles.row}>
      <AppText>{label}</AppText>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        style={styles.control}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { ...LIST_ROW_LAYOUT, flexWrap: 'wrap', justifyContent: 'space-between' },
  control: { width: 140 },
});
