import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type FadePressableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Press feedback without animation, for rows and cells that are mounted in large numbers. */
export const FadePressable = ({ style, ...pressableProps }: FadePressableProps): ReactElement => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
