import { View } from 'react-native';

export const FileDropArea = ({ style, children }) => (
  <View style={style}>{children}</View>
);
