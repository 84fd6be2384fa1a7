import { phone } from '../phone';

export default {
  configure: () => {},
  addEventListener: listener => {
    const report = () => listener({ isConnected: phone.online });
    phone.events.on('network', report);
    report();
    return () => phone.events.off('network', report);
  },
};
