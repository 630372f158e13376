import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { AppText } from './AppText';
import type { IconSource } from './Icon';
import { IconBadge } from './IconBadge';

type MessagePanelProps = {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
  /** "screen" is the main content of a screen; "section" is the empty state of a list or chart. */
  size?: 'screen' | 'section';
  children?: ReactNode;
};

export const MessagePanel = ({
  icon,
  tone = 'accent',
  title,
  message,
  size = 'section',
  children,
}: MessagePanelProps): ReactElement => (
  <View style={styles.panel}>
    <IconBadge icon={icon} tone={tone} size={size === 'screen' ? 96 : 64} />
    <AppText
      role="heading"
      variant={size === 'screen' ? 'title' : 'heading'}
      isCentered
      style={styles.title}
    >
      {title}
    </AppText>
    <AppText color="textSecondary" isCentered>
      {message}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 16,
    paddingTop: 28,
    paddingBottom: GAP,
  },
  title: { marginTop: 8 },
});
