import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../theme/metrics';
import { createStylesHook } from '../theme/themeContext';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { FadePressable } from './FadePressable';
import { Icon } from './Icon';
import { TrashIcon } from './icons';

const ACTION_WIDTH = 84;
const ACTIVATION_DISTANCE = 12;
// On release, the row is projected this far ahead at its current velocity.
const PROJECTION_SECONDS = 0.05;

function settleRow(
  offset: SharedValue<number>,
  isOpen: boolean,
  onSettled: (isOpen: boolean) => void,
): void {
  'worklet';
  offset.value = withTiming(
    isOpen ? -ACTION_WIDTH : 0,
    { duration: MOTION_DURATION_MS },
    isFinished => {
      if (isFinished) {
        scheduleOnRN(onSettled, isOpen);
      }
    },
  );
}

type SwipeToDeleteRowProps = {
  accessibleName: string;
  onPress: () => void;
  onDelete: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * A pressable row that offers Delete on a left swipe, and as an accessibility action. It uses a
 * plain pan gesture because the library's `Swipeable` mounts six animated views for each row.
 */
export const SwipeToDeleteRow = ({
  accessibleName,
  onPress,
  onDelete,
  style,
  children,
}: SwipeToDeleteRowProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsRevealed, true))
        .onChange(({ changeX }) => {
          offset.value = clamp(offset.value + changeX, -ACTION_WIDTH, 0);
        })
        .onEnd(({ velocityX }) => {
          const projectedOffset = offset.value + velocityX * PROJECTION_SECONDS;
          settleRow(offset, projectedOffset < -ACTION_WIDTH / 2, setIsRevealed);
        }),
    [offset],
  );

  const handleDeletePress = (): void => {
    offset.value = 0;
    setIsRevealed(false);
    onDelete();
  };

  return (
    <View>
      {isRevealed && (
        <FadePressable
          aria-label={t('common.delete')}
          onPress={handleDeletePress}
          style={styles.action}
        >
          <Icon source={TrashIcon} color="onFill" />
          <AppText
            variant="caption"
            color="onFill"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
          >
            {t('common.delete')}
          </AppText>
        </FadePressable>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[styles.foreground, offsetStyle]}>
          <FadePressable
            aria-label={accessibleName}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={onDelete}
            onPress={isRevealed ? undefined : onPress}
            style={style}
          >
            {children}
          </FadePressable>
          {isRevealed && (
            <FadePressable
              aria-label={t('common.hideDelete')}
              onPress={() => settleRow(offset, false, setIsRevealed)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    foreground: { backgroundColor: palette.card },
    action: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      width: ACTION_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.error,
    },
  }),
);
