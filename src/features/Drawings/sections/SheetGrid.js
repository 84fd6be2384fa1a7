import { View } from 'react-native';
import { makeStyles } from '../../../theme';
import { List } from '../../../widgets';
import { useViewSize } from '../../../widgets/useViewSize';

const CARD_WIDTH = 240;

/** A list of sheet cards, as many abreast as fit. */
export const SheetGrid = props => {
  const [size, onLayout] = useViewSize();
  const columns = Math.max(2, Math.floor((size?.width ?? 0) / CARD_WIDTH));
  return (
    <View style={useStyles().fill} onLayout={onLayout}>
      <List key={columns} numColumns={columns} {...props} />
    </View>
  );
};

const useStyles = makeStyles(() => ({ fill: { flex: 1 } }));
