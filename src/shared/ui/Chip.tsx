import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { usePalette } from '../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import type { Option } from './option';
import { SpringPressable } from './SpringPressable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconSource;
  /** The unselected fill: "card" on the page, "input" on a card. */
  fill?: 'card' | 'input';
  style?: StyleProp<ViewStyle>;
};

export const Chip = ({
  label,
  isSelected,
  onPress,
  icon,
  fill = 'card',
  style,
}: ChipProps): ReactElement => {
  const palette = usePalette();
  const foreground = isSelected ? 'onFill' : 'text';
  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: palette[isSelected ? 'accent' : fill] }, style]}
    >
      {icon && <Icon source={icon} color={foreground} size={16} />}
      <AppText variant="label" weight="medium" color={foreground} isCentered>
        {label}
      </AppText>
    </SpringPressable>
  );
};

type ChipGroupProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export const ChipGroup = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map(option => (
      <Chip
        key={option.value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    padding: 8,
    borderRadius: RADII.control,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
