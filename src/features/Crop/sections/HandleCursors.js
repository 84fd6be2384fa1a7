import { StyleSheet, View } from 'react-native';
import { REACH } from '../inputs/useFrameGrab';

const CURSORS = [
  ['nwse-resize', 'ns-resize', 'nesw-resize'],
  ['ew-resize', 'move', 'ew-resize'],
  ['nesw-resize', 'ns-resize', 'nwse-resize'],
];

/** Tells a mouse what a drag from here would do. */
export const HandleCursors = () => (
  <View style={styles.zones}>
    {CURSORS.map((cursors, row) => (
      <View
        key={row}
        style={[styles.row, row === 1 ? styles.middle : styles.end]}
      >
        {cursors.map((cursor, column) => (
          <View
            key={column}
            style={[column === 1 ? styles.middle : styles.end, { cursor }]}
          />
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  zones: { ...StyleSheet.absoluteFill, margin: -REACH },
  row: { flexDirection: 'row' },
  end: { flexBasis: 2 * REACH, flexShrink: 1 },
  middle: { flex: 1 },
});
