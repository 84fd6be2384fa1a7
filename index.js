import './src/device/absoluteFill';
import { AppRegistry } from 'react-native';
import { App } from './src/App';

AppRegistry.registerComponent('Renosite', () => App);
