import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useColorScheme,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch } from '../../features/state/hooks';
import { hideErrorToast } from '../../features/state/slices/toastSlice';
import { CONTENT_COLUMN, GAP, TOAST_CLEARANCE } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { ToastHost } from './ToastHost';

export const SCROLL_CONTENT_LAYOUT = {
  ...CONTENT_COLUMN,
  gap: GAP,
  paddingBottom: TOAST_CLEARANCE,
};

type FocusedOverlayProps = { hasGradient: boolean; keyboardOffset: number };

/** Only the focused screen displays the toast: one at the root would be behind an iOS modal. */
const FocusedOverlay = ({
  hasGradient,
  keyboardOffset,
}: FocusedOverlayProps): ReactElement | null => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isDark = useColorScheme() === 'dark';
  // An error belongs to the screen on which it occurred.
  useFocusEffect(useCallback(() => () => dispatch(hideErrorToast()), [dispatch]));

  return isFocused ? (
    <KeyboardStickyView offset={{ opened: keyboardOffset }} style={styles.toastArea}>
      <StatusBar barStyle={hasGradient || isDark ? 'light-content' : 'dark-content'} />
      <ToastHost />
    </KeyboardStickyView>
  ) : null;
};

type ScreenProps = {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onFooterLayout?: (event: LayoutChangeEvent) => void;
  /** Drawn behind the content and the status bar. */
  gradient?: ReactNode;
  /** Set on tab screens, where the tab bar covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
};

export const Screen = ({
  header,
  footer,
  onFooterLayout,
  gradient,
  isTab,
  children,
}: ScreenProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top },
        !isTab && { paddingBottom: insets.bottom },
      ]}
    >
      {gradient}
      {header}
      <View style={styles.body}>
        {children}
        <FocusedOverlay hasGradient={gradient !== undefined} keyboardOffset={insets.bottom} />
      </View>
      {footer !== undefined && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={onFooterLayout}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
};

type ScrollContentProps = { isCentered?: boolean; children: ReactNode };

export const ScrollContent = ({ isCentered, children }: ScrollContentProps): ReactElement => {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, isCentered && styles.centered]}
    >
      {children}
    </ScrollView>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.page },
    body: { flex: 1 },
    footer: {
      ...CONTENT_COLUMN,
      gap: 8,
      paddingTop: 8,
      paddingBottom: GAP,
      backgroundColor: palette.page,
    },
    toastArea: { ...CONTENT_COLUMN, position: 'absolute', bottom: GAP, pointerEvents: 'box-none' },
    scrollContent: SCROLL_CONTENT_LAYOUT,
    centered: { flexGrow: 1, justifyContent: 'center', paddingBottom: GAP },
  }),
);
