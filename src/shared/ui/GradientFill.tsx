import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../theme/themeContext';

const GRADIENTS = {
  header: { endY: 1, colors: ['headerStart', 'headerMiddle', 'headerEnd'] },
  button: { endY: 0, colors: ['buttonEdge', 'buttonMiddle', 'buttonEdge'] },
} as const;

type GradientFillProps = { variant: keyof typeof GRADIENTS };

/** Fills its parent with a gradient. */
export const GradientFill = memo(({ variant }: GradientFillProps): ReactElement => {
  const palette = usePalette();
  const gradientId = useId();
  const { endY, colors } = GRADIENTS[variant];
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={endY}>
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={palette[color]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
