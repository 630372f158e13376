import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useAppSelector } from '../features/state/hooks';
import { selectLoadStatus, selectRecords } from '../features/state/selectors';
import { DamagedFileScreen } from '../screens/recovery/DamagedFileScreen';
import { NewerVersionScreen } from '../screens/recovery/NewerVersionScreen';
import { RenderErrorScreen } from '../screens/recovery/RenderErrorScreen';
import { WipeIncompleteScreen } from '../screens/recovery/WipeIncompleteScreen';
import { LoadingScreen } from './LoadingScreen';
import { MainNavigator } from './MainNavigator';
import { RootStack, Stack } from './RootStack';

const BLOCKING_SCREENS = {
  damaged: <Stack.Screen name="DamagedFile" component={DamagedFileScreen} />,
  newerVersion: <Stack.Screen name="NewerVersion" component={NewerVersionScreen} />,
  wipeIncomplete: <Stack.Screen name="WipeIncomplete" component={WipeIncompleteScreen} />,
};

const RenderErrorNavigator = ({ resetErrorBoundary }: FallbackProps): ReactElement => (
  <RootStack>
    <Stack.Screen name="RenderError">
      {() => <RenderErrorScreen onRetry={resetErrorBoundary} />}
    </Stack.Screen>
  </RootStack>
);

/** Displays the main navigator only once the records are loaded. */
export const LaunchGate = (): ReactElement => {
  const status = useAppSelector(selectLoadStatus);
  const records = useAppSelector(selectRecords);
  if (status === 'loading') {
    return <LoadingScreen />;
  }
  if (status !== 'ready') {
    return <RootStack key={status}>{BLOCKING_SCREENS[status]}</RootStack>;
  }
  // `resetKeys` returns to the app once a backup has been restored.
  return (
    <ErrorBoundary FallbackComponent={RenderErrorNavigator} resetKeys={[records]}>
      <MainNavigator />
    </ErrorBoundary>
  );
};
