import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { startTracking } from './src/services/tracking';

// Importing it also registers the runner that Android's foreground service looks for.
startTracking();
AppRegistry.registerComponent(name, () => App);
