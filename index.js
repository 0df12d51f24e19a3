import './src/platform/native/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { createNativePlatform } from './src/platform/native';

const platform = createNativePlatform();

const NativeApp = () => <App platform={platform} />;

AppRegistry.registerComponent(appName, () => NativeApp);
