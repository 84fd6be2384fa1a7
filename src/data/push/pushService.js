import { profileApi } from '../../api/accounts';
import { onFrame } from '../../api/socket';

/** What the local service registers: this user is reached over their own socket, with no vendor. */
export const LOCAL_TOKEN = 'socket';

// Frame type -> the message that it raises.
const MESSAGES = {
  'notice.new': notice => notice,
  'notice.gone': ({ id }) => ({ id, withdrawn: true }),
};

/**
 * The PushService. A message is `{id, title, text, link: {screen, params}}`,
 * or `{id, withdrawn: true}` to take one back.
 */
export const pushService = {
  register: token => profileApi.change({ push_token: token }),
  onMessage(listener) {
    const stops = Object.entries(MESSAGES).map(([type, messageOf]) =>
      onFrame(type, data => listener(messageOf(data))),
    );
    return () => stops.forEach(stop => stop());
  },
};
