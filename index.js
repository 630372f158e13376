import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { phoneDevice } from './src/device/phoneDevice';
import { registerBackgroundHandler } from './src/device/phoneNotifier';

const PhoneApp = () => <App device={phoneDevice} />;

// A notification event runs this file without any screen, so it must not touch storage.
registerBackgroundHandler();
AppRegistry.registerComponent(appName, () => PhoneApp);
