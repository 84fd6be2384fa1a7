import { View } from 'react-native';
import { makeStyles } from '../../theme';

/** Keeps a list that scrolls by itself to a readable width on a wide screen. */
export const ReadingColumn = props => (
  <View style={useStyles().column} {...props} />
);

const useStyles = makeStyles(() => ({
  column: { flex: 1, width: '100%', maxWidth: 760, alignSelf: 'center' },
}));
