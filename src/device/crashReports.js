import { TurboModuleRegistry } from 'react-native';

// Firebase is linked only into builds that have the owner's config file, and throws on load in others.
const library =
  TurboModuleRegistry.get('NativeRNFBTurboCrashlytics') &&
  require('@react-native-firebase/crashlytics');

// Creating the instance also starts the reporting of uncaught errors.
const crashlytics = library?.getCrashlytics();

export const reportError = error => library?.recordError(crashlytics, error);
