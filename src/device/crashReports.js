/* global ErrorUtils */
import { TurboModuleRegistry } from 'react-native';

// Firebase is linked only into builds that have the owner's config file, and throws on load in others.
const library =
  TurboModuleRegistry.get('NativeRNFBTurboCrashlytics') &&
  require('@react-native-firebase/crashlytics');

// Creating the instance also starts the reporting of uncaught errors.
const crashlytics = library?.getCrashlytics();

const FRAME = /^\s+at .*(:\d+:\d+|\(native)\)?$/;

/** An error's message can quote what a user wrote, so only its type and stack leave the phone. */
const withoutWords = thrown => {
  const { name, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const frames = stack.split('\n').filter(line => FRAME.test(line));
  return Object.assign(new Error(name), {
    name,
    stack: [name, ...frames].join('\n'),
  });
};

if (library && !__DEV__) {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    report(withoutWords(error), isFatal),
  );
}

export const reportError = error =>
  library?.recordError(crashlytics, withoutWords(error));
