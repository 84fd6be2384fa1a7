import { useEffect, useState } from 'react';
import { keptFileUri } from '../device/files';
import { RemoteImage } from '../device/RemoteImage';

const useKeptUri = name => {
  const [found, setFound] = useState(null);
  useEffect(() => {
    if (!name) return undefined;
    let wanted = true;
    keptFileUri(name).then(
      uri => wanted && setFound({ name, uri }),
      // The outbox reports a lost file, with a way to discard it.
      () => wanted && setFound(null),
    );
    return () => {
      wanted = false;
    };
  }, [name]);
  return found?.name === name ? found?.uri : null;
};

/** The uncropped picture, from this device while the photo is unsent. */
export const PhotoOriginal = ({ photo, ...imageProps }) => {
  const keptUri = useKeptUri(photo.file);
  return (
    <RemoteImage
      uri={photo.file ? keptUri : photo.original_url}
      recyclingKey={photo.id}
      {...imageProps}
    />
  );
};
