import { Image } from 'expo-image';
import { mediaSource } from './mediaAccess';

export const RemoteImage = ({
  uri,
  label,
  onLoad,
  contentFit = 'cover',
  ...rest
}) => (
  <Image
    {...rest}
    source={uri ? mediaSource(uri) : null}
    contentFit={contentFit}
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
