import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Logo } from '../../shared/ui/Logo';

export const LockScreenPreview = ({ timeText }: { timeText: string }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <GradientFill variant="header" />
      <View accessible style={styles.notification}>
        <Logo size={32} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText weight="semibold" color="onGradient">
              {t('common.appName')}
            </AppText>
            <AppText variant="caption" color="onGradient">
              {timeText}
            </AppText>
          </View>
          <AppText variant="label" color="onGradient">
            {t('reminders.notificationText')}
          </AppText>
        </View>
      </View>
    </Card>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    card: { overflow: 'hidden', backgroundColor: palette.headerMiddle },
    notification: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: GAP,
      padding: GAP,
      borderRadius: 18,
      backgroundColor: palette.gradientShade,
    },
    texts: { flex: 1 },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  }),
);
