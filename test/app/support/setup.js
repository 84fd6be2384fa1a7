import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import '../../../src/device/absoluteFill';
import { connectPhoneNetwork } from './network';
import { phone } from './phone';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
}));
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  __esModule: true,
  default: { get: () => undefined },
}));

// Only a failing test waits this long; a busy machine must not fail a good one.
configure({ asyncUtilTimeout: 30_000 });
connectPhoneNetwork();

afterAll(() => phone.wipe());
