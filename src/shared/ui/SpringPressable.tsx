import { useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  cubicBezier,
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

// The curve overshoots its end value, which reads as a slight spring.
const SPRING_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'transform',
  transitionDuration: MOTION_DURATION_MS,
  transitionTimingFunction: cubicBezier(0.3, 1.6, 0.6, 1),
};

type SpringPressableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
};

export const SpringPressable = ({
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement => {
  const [isPressed, setIsPressed] = useState(false);
  const allowsMotion = !useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        SPRING_TRANSITION,
        isPressed && allowsMotion ? styles.shrunk : styles.fullSize,
        isPressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  fullSize: { transform: [{ scale: 1 }] },
  shrunk: { transform: [{ scale: 0.97 }] },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.5 },
});
