import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/metrics';

/** Returns a style that animates changes of `left`, unless the phone asks for reduced motion. */
export function useSlideTransition(): CSSTransitionProperties {
  return {
    transitionProperty: 'left',
    transitionDuration: useReducedMotion() ? 0 : MOTION_DURATION_MS,
    transitionTimingFunction: 'ease-out',
  };
}
