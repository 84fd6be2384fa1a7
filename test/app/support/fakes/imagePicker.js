import { takePicks } from './pickedFiles';

export const launchImageLibrary = async () => {
  const assets = takePicks().map(({ uri, name, type, size }) => ({
    uri,
    type,
    fileName: name,
    fileSize: size,
  }));
  return assets.length ? { assets } : { didCancel: true };
};
