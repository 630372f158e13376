import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { joinWithCommas } from '../text/joinText';
import { createStylesHook } from '../theme/themeContext';
import { FadePressable } from './FadePressable';
import { LabelWithDetail } from './LabelWithDetail';
import { LIST_ROW_LAYOUT } from './ListRow';
import { useIsLargeText } from './useLayoutMetrics';
import { useSlideTransition } from './useSlideTransition';

type ToggleRowProps = {
  leading: ReactNode;
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export const ToggleRow = ({
  leading,
  label,
  detail,
  isOn,
  onChange,
}: ToggleRowProps): ReactElement => {
  const styles = useStyles();
  const slideTransition = useSlideTransition();
  const isLargeText = useIsLargeText();
  return (
    <FadePressable
      role="switch"
      aria-label={joinWithCommas(label, detail)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.row, isLargeText && styles.wrappedRow]}
    >
      {!isLargeText && leading}
      <View style={isLargeText ? styles.wrappedTexts : styles.texts}>
        <LabelWithDetail label={label} detail={detail} />
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, isOn && styles.thumbOn, slideTransition]} />
      </View>
    </FadePressable>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    row: { ...LIST_ROW_LAYOUT, paddingVertical: 13 },
    wrappedRow: { flexWrap: 'wrap' },
    texts: { flex: 1 },
    wrappedTexts: { flexGrow: 1, flexShrink: 1 },
    track: {
      marginLeft: 'auto',
      width: 50,
      height: 30,
      borderRadius: 15,
      backgroundColor: palette.track,
    },
    trackOn: { backgroundColor: palette.accent },
    thumb: {
      position: 'absolute',
      top: 3,
      left: 3,
      width: 24,
      height: 24,
      borderRadius: 12,
      backgroundColor: palette.textSecondary,
    },
    thumbOn: { left: 23, backgroundColor: palette.onFill },
  }),
);
