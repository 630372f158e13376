import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinWithCommas } from '../text/joinText';
import { GAP } from '../theme/metrics';
import { AppText } from './AppText';
import { FadePressable } from './FadePressable';
import { Icon, type IconSource } from './Icon';
import { ChevronRightIcon } from './icons';

export const LIST_ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: GAP,
  minHeight: 60,
  paddingVertical: 6,
} as const;

type ListRowProps = {
  icon: IconSource;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

export const ListRow = ({
  icon,
  label,
  value,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement => (
  <FadePressable
    aria-label={joinWithCommas(label, value)}
    onPress={() => onPress()}
    style={styles.row}
  >
    <Icon source={icon} color={isDestructive ? 'error' : 'textSecondary'} />
    <View style={styles.texts}>
      <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
      {value !== undefined && (
        <AppText variant="label" color="textSecondary">
          {value}
        </AppText>
      )}
    </View>
    <Icon source={ChevronRightIcon} size={20} />
  </FadePressable>
);

const styles = StyleSheet.create({
  row: LIST_ROW_LAYOUT,
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
});
