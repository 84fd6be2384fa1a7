import { NativeModules, Platform, Settings } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

// A Google map with no key crashes, so each native shell says whether it was built with one.
const HAS_MAP = Boolean(
  Platform.OS === 'ios'
    ? Settings.get('hasMapsKey')
    : NativeModules.BuildFacts.hasMapsKey,
);

const TOWN_RADIUS_METRES = 2000;

export const MapPin = ({ lat, lng, approximate, label, style }) => {
  if (!HAS_MAP) {
    return null;
  }
  const place = { latitude: lat, longitude: lng };
  const span = approximate ? 0.08 : 0.005;
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={style}
      accessibilityLabel={label}
      region={{ ...place, latitudeDelta: span, longitudeDelta: span }}
      pointerEvents="none"
      toolbarEnabled={false}
      liteMode
    >
      {approximate ? (
        <Circle center={place} radius={TOWN_RADIUS_METRES} />
      ) : (
        <Marker coordinate={place} />
      )}
    </MapView>
  );
};
