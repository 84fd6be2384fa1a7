import { View } from 'react-native';
import { makeStyles, useLayout } from '../../theme';
import { EmptyState } from '../states/States';

/** On a wide screen the list sits beside its detail; on a narrow one it stands alone. An empty list needs no `placeholder`. */
export const SplitView = ({ list, detail, placeholder, listWidth = 380 }) => {
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <View style={styles.split}>
      <View style={wide ? [styles.list, { width: listWidth }] : styles.fill}>
        {list}
      </View>
      {wide && (
        <View style={styles.fill}>
          {detail || (placeholder && <EmptyState {...placeholder} />)}
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(palette => ({
  split: { flex: 1, flexDirection: 'row' },
  list: { borderRightWidth: 1, borderRightColor: palette.hairline },
  fill: { flex: 1, minWidth: 0 },
}));
