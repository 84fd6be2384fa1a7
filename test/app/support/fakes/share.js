import { phone } from '../phone';

export default {
  open: async options => {
    phone.shared.push(options);
    return { success: true, message: 'OK' };
  },
};
