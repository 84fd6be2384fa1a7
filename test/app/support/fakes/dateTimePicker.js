import { View } from 'react-native';

// A test picks a time with `fireEvent(field, 'valueChange', {}, date)`.
export default View;
