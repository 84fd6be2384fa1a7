import { useCallback, useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { makeStyles, radius, space } from '../../../theme';
import { Touchable } from '../../../widgets';
import { PhotoImage } from '../../../widgets/PhotoImage';

const THUMB = 55;
const PITCH = THUMB + space.xs;

const itemLayout = (_photos, index) => ({
  index,
  length: PITCH,
  offset: PITCH * index,
});

export const ThumbnailStrip = ({ photos, index, onSelect, onEndReached }) => {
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
      data={photos}
      extraData={index}
      keyExtractor={photo => photo.id}
      getItemLayout={itemLayout}
      initialNumToRender={14}
      windowSize={3}
      onLayout={centre}
      onEndReached={onEndReached}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.thumbs}
      renderItem={({ item: photo, index: at }) => (
        <Touchable
          label={`Photo ${at + 1}${photo.caption ? `: ${photo.caption}` : ''}`}
          aria-current={at === index}
          accessibilityState={{ selected: at === index }}
          onPress={() => onSelect(photo)}
          style={[styles.thumb, at === index && styles.current]}
        >
          <PhotoImage photo={photo} style={styles.picture} />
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
  picture: { flex: 1 },
}));
