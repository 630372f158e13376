import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../shared/ui/Logo';

/** Matches the native launch screens, so that the transition from them is not visible. */
export const LoadingScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <Logo size={96} color="dose" />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
