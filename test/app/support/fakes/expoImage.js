import { Image as NativeImage } from 'react-native';

const succeed = async () => true;

export const Image = Object.assign(props => <NativeImage {...props} />, {
  prefetch: succeed,
  clearMemoryCache: succeed,
  clearDiskCache: succeed,
});
