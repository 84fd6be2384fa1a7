import { geolocation } from './geolocation';
import { askPermission, checkPermission } from './permissions';

const FIX = { enableHighAccuracy: true, timeout: 10_000, maximumAge: 60_000 };
const ROUGH_FIX = { ...FIX, enableHighAccuracy: false };

const placeOf = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
});

const mayLocate = async (find = askPermission) =>
  (await find('location')) === 'granted';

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

const follow = onPlace => {
  let hasFix = false;
  const ignore = () => {};
  // Satellites are slow to find and out of reach indoors, so a rough, recent place comes first.
  geolocation.getCurrentPosition(
    position => hasFix || onPlace(placeOf(position)),
    ignore,
    ROUGH_FIX,
  );
  return geolocation.watchPosition(
    position => {
      hasFix = true;
      onPlace(placeOf(position));
    },
    ignore,
    { ...FIX, distanceFilter: 5 },
  );
};

// On Android even a refused prompt sends the app to the background and back, which
// restarts the watch. Asking each time would flicker the camera for ever.
let watchHasAsked = false;

/** Reports each new place until stopped. With location denied it reports nothing. */
export const watchPosition = onPlace => {
  const find = watchHasAsked ? checkPermission : askPermission;
  watchHasAsked = true;
  const watching = mayLocate(find).then(allowed =>
    allowed ? follow(onPlace) : null,
  );
  return () =>
    watching.then(
      watchId => watchId !== null && geolocation.clearWatch(watchId),
    );
};
