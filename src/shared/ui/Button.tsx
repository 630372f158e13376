import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADII } from '../theme/metrics';
import { usePalette } from '../theme/themeContext';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconSource } from './Icon';
import { SpringPressable } from './SpringPressable';

const VARIANTS = {
  primary: { background: 'buttonMiddle', foreground: 'onGradient' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'track', foreground: 'text' },
  danger: { background: 'error', foreground: 'onFill' },
  dangerTint: { background: 'errorTint', foreground: 'error' },
  plain: { background: undefined, foreground: 'accent' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** "row" shares a `ButtonRow` with other buttons; "compact" is as wide as its label. */
  layout?: 'full' | 'row' | 'compact';
  icon?: IconSource;
  isDisabled?: boolean;
  accessibleName?: string;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  layout = 'full',
  icon,
  isDisabled,
  accessibleName,
}: ButtonProps): ReactElement => {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  return (
    <SpringPressable
      aria-label={accessibleName ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[layout],
        layout === 'row' && variant === 'primary' && styles.primaryInRow,
        background && { backgroundColor: palette[background] },
      ]}
    >
      {variant === 'primary' && <GradientFill variant="button" />}
      {icon && <Icon source={icon} color={foreground} size={20} />}
      <AppText variant="button" color={foreground} isCentered>
        {label}
      </AppText>
    </SpringPressable>
  );
};

/** Places buttons side by side, and stacks them if their labels do not fit. */
export const ButtonRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.buttonRow}>{children}</View>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  full: { minHeight: CONTROL_HEIGHT },
  row: { minHeight: CONTROL_HEIGHT, flexGrow: 1, minWidth: '34%' },
  primaryInRow: { flexGrow: 4 },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
