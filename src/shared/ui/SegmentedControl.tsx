import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/themeContext';
import { AppText } from './AppText';
import { FadePressable } from './FadePressable';
import { Icon } from './Icon';
import type { Option } from './option';
import { useIsLargeText } from './useLayoutMetrics';
import { useSlideTransition } from './useSlideTransition';

type SegmentedControlProps<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement => {
  const styles = useStyles();
  const slideTransition = useSlideTransition();
  const isLargeText = useIsLargeText();
  const selectedIndex = options.findIndex(option => option.value === value);
  const segmentPercent = 100 / options.length;
  const thumbFrame: ViewStyle = {
    width: `${segmentPercent}%`,
    left: `${selectedIndex * segmentPercent}%`,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { minWidth: options.length * MIN_TARGET_SIZE }, style]}
    >
      {selectedIndex >= 0 && (
        <Animated.View style={[styles.thumbFrame, thumbFrame, slideTransition]}>
          <View style={styles.thumb} />
        </Animated.View>
      )}
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <FadePressable
            key={option.value}
            role="radio"
            aria-label={option.accessibleName ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {option.icon && !isLargeText && <Icon source={option.icon} color={color} size={18} />}
            <AppText variant="label" weight={isSelected ? 'semibold' : 'medium'} color={color}>
              {option.label}
            </AppText>
          </FadePressable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: palette.track },
    thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
    thumb: { flex: 1, borderRadius: RADII.control - 3, backgroundColor: palette.thumb },
    segment: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: CONTROL_HEIGHT,
      paddingVertical: 6,
    },
  }),
);
