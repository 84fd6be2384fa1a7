import './strictPolicy';
import '../index';
import { AppRegistry } from 'react-native';
import iconFont from 'virtual:icon-font';

document.fonts.add(
  new FontFace('Ionicons', `url(${iconFont})`, { display: 'block' }),
);

AppRegistry.runApplication('Renosite', {
  rootTag: document.getElementById('root'),
});

// Only HTTPS and localhost have service workers; elsewhere the app needs a signal to start.
navigator.serviceWorker?.register('/app/serviceWorker.js').catch(() => {});
