import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_PADDING, CONTENT_COLUMN, GAP, MOTION_DURATION_MS, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { AppText } from '../AppText';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

// The library's own backdrop, background and handle are focusable and have untranslated labels.
const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      style={[props.style, useStyles().backdrop]}
    />
  </View>
);
const Background = ({ style }: ViewProps): ReactElement => (
  <View style={[style, useStyles().background]} />
);
const Handle = (): ReactElement => <View style={useStyles().handle} />;

type SheetProps = {
  title: string;
  /** Setting this starts the closing animation, which ends with `onClosed`. */
  isClosing: boolean;
  /** The user dragged the sheet down, tapped the backdrop or pressed the back button. */
  onDismiss: () => void;
  onClosed: () => void;
  children: ReactNode;
};

/** A bottom sheet in a native modal, which places it above modal screens and confines focus. */
export const Sheet = ({
  title,
  isClosing,
  onDismiss,
  onClosed,
  children,
}: SheetProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    sheetRef.current?.close();
    const timeout = setTimeout(() => {
      setIsVisible(false);
      // iOS cannot navigate while a modal is being dismissed, so it waits for `Modal.onDismiss`.
      if (Platform.OS !== 'ios') {
        onClosed();
      }
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isClosing, onClosed]);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      onRequestClose={onDismiss}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView onAccessibilityEscape={onDismiss}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          topInset={insets.top + GAP}
          onClose={onDismiss}
        >
          <BottomSheetScrollView>
            <View
              style={[styles.content, { paddingBottom: Math.max(insets.bottom, CARD_PADDING) }]}
            >
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    backdrop: { backgroundColor: palette.backdrop },
    background: {
      borderTopLeftRadius: RADII.control,
      borderTopRightRadius: RADII.control,
      backgroundColor: palette.card,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: 10,
      marginBottom: 16,
      borderRadius: 2,
      backgroundColor: palette.track,
    },
    content: { ...CONTENT_COLUMN, gap: GAP, paddingHorizontal: CARD_PADDING },
  }),
);
