import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { BackupsScreen } from '../screens/recovery/BackupsScreen';
import { usePalette } from '../shared/theme/themeContext';
import { SheetHost } from '../shared/ui/sheet/SheetHost';
import type { RootRoutes } from '../widgets/navigation/routes';

export const Stack = createNativeStackNavigator<RootRoutes>();

const renderScreenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <SheetHost>{children}</SheetHost>
);

/** A stack of `children`, which starts on the first. Backup & Recovery is always reachable. */
export const RootStack = ({ children }: { children: ReactNode }): ReactElement => {
  const palette = usePalette();
  const prefersReducedMotion = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }),
    [palette],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: prefersReducedMotion ? 'none' : 'default' }}
        screenLayout={renderScreenLayout}
      >
        {children}
        <Stack.Screen name="Backups" component={BackupsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
