import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { GAP, MAX_CONTENT_WIDTH } from '../theme/metrics';

const LARGE_TEXT_SCALE = 1.3;

/** True if the text size requires side-by-side content to be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}

/** Returns the width inside the page margins, without waiting for a layout pass. */
export function useContentWidth(): number {
  return Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH) - 2 * GAP;
}
