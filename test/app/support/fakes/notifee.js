import { EventType } from '@notifee/react-native/dist/types/Notification';
import { phone } from '../phone';

export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/NotificationAndroid';

const AUTHORIZED = { authorizationStatus: 1 };

const cancelNotification = async id => {
  phone.notifications = phone.notifications.filter(shown => shown.id !== id);
};

export const tapNotification = notification =>
  phone.events.emit('notification', {
    type: EventType.PRESS,
    detail: { notification },
  });

export default {
  getNotificationSettings: async () => AUTHORIZED,
  requestPermission: async () => AUTHORIZED,
  createChannel: async ({ id }) => id,
  displayNotification: async notification => {
    await cancelNotification(notification.id);
    phone.notifications.push(notification);
    return notification.id;
  },
  cancelNotification,
  cancelAllNotifications: async () => {
    phone.notifications = [];
  },
  getInitialNotification: async () => null,
  onForegroundEvent: listener => {
    phone.events.on('notification', listener);
    return () => phone.events.off('notification', listener);
  },
  onBackgroundEvent: () => {},
  registerForegroundService: () => {},
  stopForegroundService: async () => {},
};
