import { memo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import {
  levelFor,
  pageSizeOf,
  tileRegion,
  tilesDownTo,
} from '#rules/drawings/tiles.js';
import { useOnline } from '../../../data';
import { useTileUri } from '../../../data/drawings/keptTiles';
import { RemoteImage } from '../../../device/RemoteImage';

// Denser screens would fetch over twice the tiles for detail that no eye sees.
const MOST_DENSITY = 2;

/** Lays a view out in its own pixels and scales it into drawing units, since layout rounds fractions. */
export const placedAt = ({ scale, left, top, width, height }) => ({
  width,
  height,
  transform: [{ scale: 1 / scale }, { translateX: left }, { translateY: top }],
});

const Tile = memo(({ drawing, ...tile }) => {
  const uri = useTileUri(drawing, tile);
  const place = placedAt(tileRegion(pageSizeOf(drawing), tile));
  return (
    <RemoteImage
      uri={uri}
      contentFit="fill"
      testID={`tile-${tile.level}`}
      style={[styles.tile, place]}
    />
  );
});

/** The page. Each level lies on the coarser ones, which show until it arrives, and with no signal. */
export const TileLayer = memo(({ drawing, seen, drawn }) => {
  const online = useOnline();
  const page = pageSizeOf(drawing);
  const density = Math.min(PixelRatio.get(), MOST_DENSITY);
  const sharpest = levelFor(page, seen.scale * density, drawing.deepest_level);
  const tiles = tilesDownTo(page, sharpest, level =>
    level >= sharpest - 1 ? seen : drawn,
  );
  return tiles.map(tile => (
    // Mounted afresh when the signal returns, so that one which failed is asked for again.
    <Tile
      key={[tile.level, tile.column, tile.row, online].join()}
      drawing={drawing}
      {...tile}
    />
  ));
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', transformOrigin: 'top left' },
});
