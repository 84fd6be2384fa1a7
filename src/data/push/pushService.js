import { profileApi } from '../../api/accounts';
import { onFrame } from '../../api/socket';

/** What the local service registers: this user is reached over their own socket, with no vendor. */
export const LOCAL_TOKEN = 'socket';

/** The PushService. A message is `{id, title, text, link: {screen, params}}`, and replaces any with its id. */
export const pushService = {
  register: token => profileApi.change({ push_token: token }),
  onMessage: listener => onFrame('notice.new', listener),
};
