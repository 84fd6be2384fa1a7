import notifee from '@notifee/react-native/jest-mock';
import { phone } from '../phone';

export * from '@notifee/react-native/jest-mock';

export default {
  ...notifee,
  displayNotification: async notification => {
    phone.notifications.push(notification);
    return notification.id;
  },
};
