import { useEffect, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';
import { CAPTURE_DPI } from '../../features/export/pdf/writePdf';
import { LIGHT_PALETTE } from '../../shared/theme/palette';
import { createStylesHook } from '../../shared/theme/themeContext';
import { SvgShapes } from '../../shared/ui/SvgShapes';
import type { DisplayedPage } from './usePageCapture';

const POINTS_PER_INCH = 72;
const PREVIEW_WIDTH_SHARE = 0.8;
const PREVIEW_HEIGHT_SHARE = 0.58;

/** Returns the view length that is captured at no less than `CAPTURE_DPI`. */
function toViewLength(lengthPoints: number): number {
  return Math.ceil(Math.ceil((lengthPoints * CAPTURE_DPI) / POINTS_PER_INCH) / PixelRatio.get());
}

/**
 * Displays the page being captured. The captured view has its full size;
 * only its parent is scaled down, which does not affect the capture.
 */
export const PdfPageView = ({ page, viewRef, onDisplayed }: DisplayedPage): ReactElement => {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const size = { width: toViewLength(page.width), height: toViewLength(page.height) };
  const scale = Math.min(
    (frame.width * PREVIEW_WIDTH_SHARE) / size.width,
    (frame.height * PREVIEW_HEIGHT_SHARE) / size.height,
  );

  // Layout is complete when an effect runs, and the native views are mounted by the next frame.
  useEffect(() => {
    const frameRequest = requestAnimationFrame(onDisplayed);
    return () => cancelAnimationFrame(frameRequest);
  }, [onDisplayed]);

  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.paper, size, { transform: [{ scale }] }]}>
        <View ref={viewRef} collapsable={false} style={[styles.page, size]}>
          <Svg {...size} viewBox={`0 0 ${page.width} ${page.height}`} preserveAspectRatio="none">
            <SvgShapes shapes={page.shapes} palette={LIGHT_PALETTE} />
          </Svg>
        </View>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: palette.page,
    },
    paper: { boxShadow: `0 8px 48px ${palette.gradientShade}` },
    page: { backgroundColor: LIGHT_PALETTE.card },
  }),
);
