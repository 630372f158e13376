import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../features/state/hooks';
import { acceptDisclaimer } from '../../features/state/slices/recordsSlice';
import { CARD_PADDING, CONTENT_COLUMN, GAP, RADII } from '../../shared/theme/metrics';
import { createStylesHook } from '../../shared/theme/themeContext';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../shared/theme/typography';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { IconLabel } from '../../shared/ui/IconLabel';
import { LockKeyholeIcon } from '../../shared/ui/icons';
import { Logo } from '../../shared/ui/Logo';
import { useRestoreActions } from '../backup/useRestoreActions';
import { useRootNavigation } from '../navigation/routes';

/** The two translucent shapes on the first-launch gradient. */
export const WelcomeDecoration = (): ReactElement => {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.shape, styles.topShape]} />
      <View style={[styles.shape, styles.bottomShape]} />
    </>
  );
};

export const WelcomeHeader = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Logo size={84} />
      <AppText
        role="heading"
        variant="display"
        color="onGradient"
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {t('common.appName')}
      </AppText>
      <IconLabel
        icon={LockKeyholeIcon}
        text={t('today.welcome.privacy')}
        color="onGradient"
        style={styles.privacy}
      />
    </View>
  );
};

export const WelcomePanel = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { restoreFromFile } = useRestoreActions();

  const openForm = (form: 'PlanForm' | 'DoseForm' | 'BodyForm'): void => {
    navigation.navigate(form);
    dispatch(acceptDisclaimer());
  };

  return (
    <View style={styles.panel}>
      <View style={styles.column}>
        <AppText role="heading" variant="title">
          {t('today.welcome.title')}
        </AppText>
        <AppText color="textSecondary" style={styles.notice}>
          {t('today.welcome.notice')}
        </AppText>
        <Button label={t('today.setUpPlan')} onPress={() => openForm('PlanForm')} />
        <Button
          variant="secondary"
          label={t('dose.newTitle')}
          onPress={() => openForm('DoseForm')}
        />
        <Button
          variant="secondary"
          label={t('body.newTitle')}
          onPress={() => openForm('BodyForm')}
        />
      </View>
      <Button variant="plain" label={t('backup.restoreFromFile')} onPress={restoreFromFile} />
    </View>
  );
};

const useStyles = createStylesHook(palette =>
  StyleSheet.create({
    shape: { position: 'absolute', backgroundColor: palette.gradientHighlight },
    topShape: { top: 0, left: 0, width: '51%', height: '65%', borderBottomRightRadius: 160 },
    bottomShape: { bottom: 0, right: 0, width: '38%', height: '60%', borderTopLeftRadius: 160 },
    header: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: GAP,
      paddingVertical: 20,
    },
    privacy: {
      marginTop: 8,
      paddingHorizontal: 18,
      paddingVertical: 10,
      borderRadius: RADII.control,
      backgroundColor: palette.gradientShade,
    },
    panel: {
      paddingTop: 24,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
      backgroundColor: palette.card,
    },
    column: { ...CONTENT_COLUMN, gap: GAP, paddingHorizontal: CARD_PADDING },
    notice: { marginBottom: 8 },
  }),
);
