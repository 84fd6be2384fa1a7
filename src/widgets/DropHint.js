import { View } from 'react-native';
import { makeStyles, radius, space } from '../theme';
import { IconDisc } from './basics/Icon';
import { Text } from './basics/Text';

/** Covers a drop area while files are dragged over it. */
export const DropHint = ({ message }) => {
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <IconDisc icon="cloud-upload-outline" size={56} />
      <Text variant="heading">{message}</Text>
    </View>
  );
};

const useStyles = makeStyles(palette => ({
  cover: {
    position: 'absolute',
    inset: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.brandText,
    borderRadius: radius.panel,
    backgroundColor: palette.card,
    opacity: 0.94,
    pointerEvents: 'none',
  },
}));
