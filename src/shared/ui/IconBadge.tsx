import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/themeContext';
import { Icon, type IconSource } from './Icon';

type IconBadgeProps = { icon: IconSource; tone: Tone; size?: number };

export const IconBadge = ({ icon, tone, size = 44 }: IconBadgeProps): ReactElement => {
  const palette = usePalette();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.18,
    borderTopLeftRadius: size * 0.5,
    borderBottomRightRadius: size * 0.5,
    backgroundColor: palette[`${tone}Tint`],
  };
  return (
    <View style={[styles.badge, shape]}>
      <Icon source={icon} color={tone} size={size / 2} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
