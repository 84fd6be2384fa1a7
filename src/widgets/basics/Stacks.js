import { View } from 'react-native';
import { makeStyles, space, stylePer } from '../../theme';

const gapOf = stylePer(gap => ({ gap }));
const rowGapOf = stylePer(rowGap => ({ rowGap }));

export const Row = ({
  gap = space.sm,
  rowGap,
  wrap,
  between,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        gapOf(gap),
        rowGap !== undefined && rowGapOf(rowGap),
        wrap && styles.wrap,
        between && styles.between,
        style,
      ]}
      {...props}
    />
  );
};

export const Column = ({ gap = space.sm, grow, style, ...props }) => {
  const styles = useStyles();
  return <View style={[gapOf(gap), grow && styles.grow, style]} {...props} />;
};

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = makeStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  between: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: palette.hairline },
}));
