import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'app.renosite.session';

export const vault = {
  // Android can lose the key to what is stored. Signing in again replaces both.
  read: () =>
    getGenericPassword({ service }).then(
      found => found.password ?? null,
      () => null,
    ),
  write: token =>
    setGenericPassword('session', token, {
      service,
      // Readable while the phone is locked in a pocket, and never copied to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => resetGenericPassword({ service }),
};
