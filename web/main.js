import './strictPolicy';
import '../index';
import { AppRegistry } from 'react-native';

AppRegistry.runApplication('Renosite', {
  rootTag: document.getElementById('root'),
});

// Only HTTPS and localhost have service workers; elsewhere the app needs a signal to start.
navigator.serviceWorker?.register('/app/serviceWorker.js').catch(() => {});
