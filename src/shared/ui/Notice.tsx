import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, RADII } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/themeContext';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { InfoIcon } from './icons';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = {
  text: string;
  icon?: IconSource;
  tone?: Tone;
  /** Set if the notice appears in response to an action, so that a screen reader speaks it. */
  isAnnounced?: boolean;
  /** An action displayed below the text. */
  children?: ReactNode;
};

export const Notice = ({
  text,
  icon = InfoIcon,
  tone = 'accent',
  isAnnounced,
  children,
}: NoticeProps): ReactElement => {
  const palette = usePalette();
  useAnnouncement(isAnnounced ? text : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: palette[`${tone}Tint`] }]}>
      <View style={styles.row}>
        <Icon source={icon} color={tone} />
        <AppText variant="label">{text}</AppText>
      </View>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { padding: GAP, borderRadius: RADII.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  action: { marginBottom: -GAP },
});
