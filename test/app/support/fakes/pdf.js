import { View } from 'react-native';

export default props => <View testID="pdf" {...props} />;
