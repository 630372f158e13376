import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { buildLogoShapes } from '../drawing/logo';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/themeContext';
import { SvgShapes } from './SvgShapes';

type LogoProps = { size: number; color?: ColorName };

export const Logo = ({ size, color = 'onGradient' }: LogoProps): ReactElement => (
  <View aria-hidden>
    <Svg width={size} height={size}>
      <SvgShapes shapes={buildLogoShapes({ x: 0, y: 0 }, size, color)} palette={usePalette()} />
    </Svg>
  </View>
);
