import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../features/state/hooks';
import { selectRegion } from '../../features/state/selectors';
import { joinWithCommas } from '../../shared/text/joinText';
import { CARD_PADDING, GAP } from '../../shared/theme/metrics';
import type { Tone } from '../../shared/theme/palette';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import type { IconSource } from '../../shared/ui/Icon';
import { IconBadge } from '../../shared/ui/IconBadge';
import { SwipeToDeleteRow } from '../../shared/ui/SwipeToDeleteRow';
import { useContentWidth, useIsLargeText } from '../../shared/ui/useLayoutMetrics';
import { SymptomTags } from '../records/SymptomTags';

const MIN_WIDTH_FOR_BADGE = 330;

type LogRowProps = {
  timeText: string;
  title: string;
  detail: string;
  symptomLabels?: string[];
  icon: IconSource;
  tone: Tone;
  onPress: () => void;
  onDelete: () => void;
};

export const LogRow = ({
  timeText,
  title,
  detail,
  symptomLabels = [],
  icon,
  tone,
  onPress,
  onDelete,
}: LogRowProps): ReactElement => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasBadge = useContentWidth() >= MIN_WIDTH_FOR_BADGE && !isLargeText;
  const timeStyle = useAppSelector(selectRegion).uses24HourClock
    ? styles.time24Hour
    : styles.time12Hour;
  return (
    <SwipeToDeleteRow
      accessibleName={joinWithCommas(timeText, title, detail, ...symptomLabels)}
      onPress={onPress}
      onDelete={onDelete}
      style={[styles.row, !isLargeText && styles.columns]}
    >
      <AppText variant="button" color="textSecondary" style={timeStyle}>
        {timeText}
      </AppText>
      <View style={!isLargeText && styles.texts}>
        <AppText weight="medium">{title}</AppText>
        {detail !== '' && (
          <AppText variant="label" color="textSecondary" numberOfLines={3}>
            {detail}
          </AppText>
        )}
        <SymptomTags labels={symptomLabels} />
      </View>
      {hasBadge && <IconBadge icon={icon} tone={tone} />}
    </SwipeToDeleteRow>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    row: { paddingVertical: GAP, paddingLeft: CARD_PADDING, paddingRight: GAP },
    columns: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 72 },
    time24Hour: { minWidth: 50, flexShrink: 0 },
    time12Hour: { minWidth: 70, flexShrink: 0 },
    texts: {
      flex: 1,
      justifyContent: 'center',
      gap: 2,
      minHeight: 48,
      paddingLeft: GAP,
      borderLeftWidth: 1,
      borderLeftColor: palette.track,
    },
  }),
);
