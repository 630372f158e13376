import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/themeContext';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
};

export const AppText = ({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement => {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        { color: palette[color] },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
