import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/palette';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

type IconLabelProps = {
  icon: IconSource;
  text: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export const IconLabel = ({ icon, text, color, style }: IconLabelProps): ReactElement => (
  <View style={[styles.row, style]}>
    <Icon source={icon} color={color} size={16} />
    <AppText variant="label" weight="medium" color={color}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%' },
});
