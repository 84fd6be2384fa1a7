import { pathToFileURL } from 'node:url';
import { phone } from '../phone';

export const takePicks = () =>
  phone.picks
    .splice(0)
    .map(({ name, bytes, type = 'application/octet-stream' }) => ({
      uri: pathToFileURL(phone.writeToCache(bytes, name)).href,
      name,
      type,
      size: bytes.length,
    }));
