import { StyleSheet, View } from 'react-native';
import { StageButton } from '../../../widgets/Stage';

/** A quarter turn: clockwise for `direction` 1, back for -1. */
export const TurnButton = ({ direction, onEdit }) => (
  <View style={direction < 0 && styles.mirrored}>
    <StageButton
      icon="refresh"
      label={direction < 0 ? 'Turn left' : 'Turn right'}
      onPress={() => onEdit({ type: 'turn', direction })}
    />
  </View>
);

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
