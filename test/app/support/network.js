import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import axios from 'axios';
import NodeWebSocket from 'ws';
import { phone } from './phone';

/** Only the app calls through this, so a test can still ask the server while the phone is offline. */
export const phoneFetch = (...request) =>
  phone.online
    ? fetch(...request)
    : Promise.reject(new TypeError('Network request failed'));

/** React Native's FormData reads a `{uri, name, type}` part from the disk. */
class PhoneFormData extends FormData {
  append(field, value, ...filename) {
    if (value?.uri) {
      const bytes = readFileSync(fileURLToPath(value.uri));
      super.append(field, new Blob([bytes], { type: value.type }), value.name);
    } else {
      super.append(field, value, ...filename);
    }
  }
}

class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    const dropIfOffline = () => phone.online || this.terminate();
    phone.events.on('network', dropIfOffline);
    this.on('close', () => phone.events.off('network', dropIfOffline));
    // On a phone an error that nobody listens for is not thrown.
    this.on('error', () => {});
    dropIfOffline();
  }
}

export const connectPhoneNetwork = () => {
  Object.assign(global, { FormData: PhoneFormData, WebSocket: PhoneWebSocket });
  Object.assign(axios.defaults.env, { fetch: phoneFetch });
};
