export const CAN_STAY_CONNECTED = false;

// Browsers hold it against a site that asks unprompted.
export const ASKS_WITHOUT_A_TAP = false;

// Both exist only on a secure origin, and in Safari on a phone only once the app is on the home screen.
const { serviceWorker } = navigator;
const isOffered = Boolean(serviceWorker && window.Notification);

export const onNotificationTap = listener => {
  const onMessage = ({ data }) => data.openLink && listener(data.openLink);
  serviceWorker?.addEventListener('message', onMessage);
  return () => serviceWorker?.removeEventListener('message', onMessage);
};

export const mayNotify = async () =>
  isOffered && Notification.permission === 'granted';

export const askToNotify = async () =>
  isOffered && (await Notification.requestPermission()) === 'granted';

const withWorker = async work => {
  if (await mayNotify()) await work(await serviceWorker.ready);
};

export const showNotification = ({ id, title, text, link, alertsAgain }) =>
  withWorker(worker =>
    worker.showNotification(title, {
      tag: id,
      body: text,
      data: link,
      renotify: alertsAgain,
    }),
  );

const dropMatching = filter =>
  withWorker(async worker => {
    for (const notification of await worker.getNotifications(filter))
      notification.close();
  });

export const dropNotification = id => dropMatching({ tag: id });

export const dropAllNotifications = () => dropMatching();

export const stayConnected = async () => {};
