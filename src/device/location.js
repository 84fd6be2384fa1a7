import { geolocation } from './geolocation';
import { askPermission } from './permissions';

const FIX = { enableHighAccuracy: true, timeout: 10_000, maximumAge: 60_000 };

const placeOf = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
});

const mayLocate = async () => (await askPermission('location')) === 'granted';

/** `{lat, lng}`, or null when location is denied or no fix comes in time. */
export const currentPosition = async () =>
  (await mayLocate())
    ? new Promise(resolve =>
        geolocation.getCurrentPosition(
          position => resolve(placeOf(position)),
          () => resolve(null),
          FIX,
        ),
      )
    : null;

/** Reports each new place until stopped. Denied, or in a basement, it reports nothing. */
export const watchPosition = onPlace => {
  const watching = mayLocate().then(allowed =>
    allowed
      ? geolocation.watchPosition(
          position => onPlace(placeOf(position)),
          () => {},
          { ...FIX, distanceFilter: 5 },
        )
      : null,
  );
  return () =>
    watching.then(
      watchId => watchId !== null && geolocation.clearWatch(watchId),
    );
};
