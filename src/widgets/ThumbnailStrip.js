import { useCallback, useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { makeStyles, radius, space } from '../theme';
import { Touchable } from './basics/Touchable';

const THUMB = 55;
const PITCH = THUMB + space.xs;

const itemLayout = (_items, index) => ({
  index,
  length: PITCH,
  offset: PITCH * index,
});

/** A row of small pictures on the stage, with the one at `index` framed and centred. */
export const ThumbnailStrip = ({
  items,
  index,
  labelOf,
  renderPicture,
  onSelect,
  onEndReached,
}) => {
  const styles = useStyles();
  const list = useRef(null);
  const centre = useCallback(
    () => list.current?.scrollToIndex({ index, viewPosition: 0.5 }),
    [index],
  );
  useEffect(() => {
    centre();
  }, [centre]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={items}
      extraData={index}
      keyExtractor={item => item.id}
      getItemLayout={itemLayout}
      initialNumToRender={14}
      windowSize={3}
      onLayout={centre}
      onEndReached={onEndReached}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.thumbs}
      renderItem={({ item, index: at }) => (
        <Touchable
          label={labelOf(item, at)}
          aria-current={at === index}
          onPress={() => onSelect(item)}
          style={[styles.thumb, at === index && styles.current]}
        >
          {renderPicture(item)}
        </Touchable>
      )}
    />
  );
};

const useStyles = makeStyles(palette => ({
  strip: { flexGrow: 0, marginVertical: space.sm },
  thumbs: { flexGrow: 1, justifyContent: 'center' },
  thumb: {
    width: THUMB,
    height: THUMB,
    marginHorizontal: space.xs / 2,
    borderWidth: 2,
    borderRadius: radius.sm,
    borderColor: palette.stage,
    overflow: 'hidden',
  },
  current: { borderColor: palette.onStage },
}));
