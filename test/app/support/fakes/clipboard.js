import { phone } from '../phone';

export default {
  setString: text => {
    phone.clipboard = text;
  },
};
