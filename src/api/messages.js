import { api, resource } from './client';
import { onFrame, sendFrame } from './socket';

const CONFIRMATION_WAIT_MS = 3000;

const messages = resource('/messages');

/** Resolves with the stored message, or with nothing if the socket does not confirm it. */
const sendOverSocket = message =>
  new Promise(resolve => {
    if (!sendFrame('message.send', message)) return resolve(null);
    const finish = stored => {
      clearTimeout(timer);
      stops.forEach(stop => stop());
      resolve(stored);
    };
    const timer = setTimeout(finish, CONFIRMATION_WAIT_MS);
    const stops = [
      onFrame('message.new', sent => sent.id === message.id && finish(sent)),
      onFrame('error', ({ id }) => id === message.id && finish()),
    ];
  });

export const messagesApi = {
  list: messages.list,
  read: messages.read,
  // The message carries its own id, so posting it as well never makes two.
  send: async message =>
    (await sendOverSocket(message)) ?? messages.create(message),
};

export const chatsApi = {
  list: params => api.get('/chats', params),
  counts: () => api.get('/chats/counts'),
  read: projectId => api.get(`/projects/${projectId}/chat`),
  markRead: (project_id, seq) => sendFrame('message.read', { project_id, seq }),
  showTyping: project_id => sendFrame('typing', { project_id }),
};
