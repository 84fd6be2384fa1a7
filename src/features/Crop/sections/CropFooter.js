import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';

export const CropFooter = ({ children }) => (
  <View style={styles.footer}>{children}</View>
);

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.sm,
    paddingRight: space.lg,
  },
});
