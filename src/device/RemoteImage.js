import { Image } from 'expo-image';
import { mediaSource } from './mediaAccess';

/** A picture is decoded at the size of its view, unless it is `zoomable`. */
export const RemoteImage = ({
  uri,
  label,
  onLoad,
  zoomable,
  contentFit = 'cover',
  ...rest
}) => (
  <Image
    {...rest}
    source={uri ? mediaSource(uri) : null}
    contentFit={contentFit}
    allowDownscaling={!zoomable}
    cachePolicy="memory-disk"
    accessible={Boolean(label)}
    accessibilityLabel={label}
    onLoad={({ source }) =>
      onLoad?.({ width: source.width, height: source.height })
    }
  />
);

export const clearImageCache = () =>
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
