const NAMES = { camera: 'camera', location: 'geolocation' };

/** A browser prompts on first use, so anything short of a refusal counts as granted. */
export const checkPermission = async kind => {
  if (!window.isSecureContext) {
    return 'unavailable';
  }
  const status = await navigator.permissions
    .query({ name: NAMES[kind] })
    .catch(() => null);
  return status?.state === 'denied' ? 'denied' : 'granted';
};

export const askPermission = checkPermission;

export const CAN_OPEN_SETTINGS = false;

export const openSettings = async () => {};
