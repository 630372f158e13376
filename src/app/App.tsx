import { useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import type { Device } from '../features/state/device';
import { DeviceContext } from '../features/state/hooks';
import { createAppStore } from '../features/state/store';
import { initTranslations } from '../features/translations/initTranslations';
import { DARK_PALETTE, LIGHT_PALETTE } from '../shared/theme/palette';
import { PaletteContext } from '../shared/theme/themeContext';
import { AppEffects } from './AppEffects';
import { LaunchGate } from './LaunchGate';

initTranslations();

type AppProps = { device: Device };

/** The safe-area context is provided by React Navigation's stack. */
export const App = ({ device }: AppProps): ReactElement => {
  const [store] = useState(() => createAppStore(device));
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <PaletteContext value={palette}>
          <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.page }]}>
            <KeyboardProvider>
              <AppEffects />
              <LaunchGate />
            </KeyboardProvider>
          </GestureHandlerRootView>
        </PaletteContext>
      </Provider>
    </DeviceContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
