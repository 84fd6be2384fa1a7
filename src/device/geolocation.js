import Geolocation from '@react-native-community/geolocation';

// Prompts come from react-native-permissions, and only ever for use in the foreground.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

export const geolocation = Geolocation;
