import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../features/state/hooks';
import { selectPreferences } from '../../features/state/selectors';
import { RADII } from '../../shared/theme/metrics';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Screen } from '../../widgets/layout/Screen';
import { LatestEntries } from '../../widgets/today/LatestEntries';
import { TodayHeader } from '../../widgets/today/TodayHeader';
import { WelcomeDecoration, WelcomeHeader, WelcomePanel } from '../../widgets/today/WelcomePanel';

const ESTIMATED_HEADER_HEIGHT = 360;

export const TodayScreen = (): ReactElement => {
  const insets = useSafeAreaInsets();
  const isFirstLaunch = !useAppSelector(selectPreferences).disclaimerAccepted;
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);

  // The gradient does not scroll, so the status bar's light text always has it as background.
  const gradient = (
    <View style={[styles.gradient, { height: insets.top + headerHeight + RADII.card }]}>
      <GradientFill variant="header" />
      {isFirstLaunch && <WelcomeDecoration />}
    </View>
  );

  return (
    <Screen isTab gradient={gradient}>
      <ScrollView
        key={isFirstLaunch ? 'welcome' : 'today'}
        bounces={false}
        contentContainerStyle={styles.grow}
      >
        <View
          style={isFirstLaunch && styles.grow}
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          {isFirstLaunch ? <WelcomeHeader /> : <TodayHeader />}
        </View>
        {isFirstLaunch ? <WelcomePanel /> : <LatestEntries />}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
  grow: { flexGrow: 1 },
});
