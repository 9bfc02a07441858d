import './src/app/preparePage';
import { AppRegistry } from 'react-native';
import App from './App';
import { startTracking } from './src/services/tracking';

startTracking();
AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', { rootTag: document.getElementById('root') });
