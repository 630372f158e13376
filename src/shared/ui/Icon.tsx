import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/themeContext';

export type IconSource = LucideIcon;

type IconProps = { source: IconSource; color?: ColorName; size?: number };

/** Decorative: the control that contains an icon provides the accessible name. */
export const Icon = memo(
  ({ source: Source, color = 'textSecondary', size = 22 }: IconProps): ReactElement => {
    const palette = usePalette();
    return (
      <View aria-hidden>
        <Source
          color={palette[color]}
          size={size}
          strokeWidth={1.5}
          absoluteStrokeWidth={size < 24}
        />
      </View>
    );
  },
);
