import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT } from '../theme/metrics';
import type { ColorName } from '../theme/palette';
import { FadePressable } from './FadePressable';
import { Icon, type IconSource } from './Icon';

type IconButtonProps = {
  icon: IconSource;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Set on a button that shows and hides a panel. */
  isExpanded?: boolean;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'text',
  isExpanded,
}: IconButtonProps): ReactElement => (
  <FadePressable
    aria-label={label}
    aria-expanded={isExpanded}
    onPress={() => onPress()}
    style={styles.button}
  >
    <Icon source={icon} color={isExpanded ? 'accent' : color} size={24} />
  </FadePressable>
);

const styles = StyleSheet.create({
  button: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
