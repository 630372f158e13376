import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { AppText } from './AppText';
import type { IconSource } from './Icon';
import { IconBadge } from './IconBadge';
import { useIsLargeText } from './useLayoutMetrics';

export type BadgeSummaryProps = {
  icon: IconSource;
  tone: Tone;
  overline: string;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  children?: ReactNode;
};

/** An icon badge beside up to three lines of text, with `children` below the text. */
export const BadgeSummary = ({
  icon,
  tone,
  overline,
  title,
  detail,
  trailing,
  children,
}: BadgeSummaryProps): ReactElement => {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {overline}
        </AppText>
        <AppText weight="medium">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  texts: { flex: 1 },
});
