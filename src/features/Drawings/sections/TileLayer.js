import { memo, useEffect, useState } from 'react';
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
const RETRY_MS = 1000;

/** Lays a view out in its own pixels and scales it into drawing units, since layout rounds fractions. */
export const placedAt = ({ scale, left, top, width, height }) => ({
  width,
  height,
  transform: [{ scale: 1 / scale }, { translateX: left }, { translateY: top }],
});

/** Counts the tries at a picture, allowing another ever more slowly while there is signal. */
const useTries = () => {
  const online = useOnline();
  const [tries, setTries] = useState(0);
  const [failedTry, setFailedTry] = useState(null);
  useEffect(() => {
    if (failedTry !== tries || !online) return;
    const timer = setTimeout(setTries, RETRY_MS * 2 ** tries, tries + 1);
    return () => clearTimeout(timer);
  }, [failedTry, online, tries]);
  return [tries, () => setFailedTry(tries)];
};

const Tile = memo(({ drawing, ...tile }) => {
  const [tries, onError] = useTries();
  const uri = useTileUri(drawing, tile);
  const place = placedAt(tileRegion(pageSizeOf(drawing), tile));
  return (
    <RemoteImage
      key={tries}
      uri={uri}
      onError={onError}
      contentFit="fill"
      testID={`tile-${tile.level}`}
      style={[styles.tile, place]}
    />
  );
});

/** The page. Each level lies on the coarser ones, which show until it arrives, and with no signal. */
export const TileLayer = memo(({ drawing, seen, drawn }) => {
  const page = pageSizeOf(drawing);
  const density = Math.min(PixelRatio.get(), MOST_DENSITY);
  const sharpest = levelFor(page, seen.scale * density, drawing.deepest_level);
  const tiles = tilesDownTo(page, sharpest, level =>
    level >= sharpest - 1 ? seen : drawn,
  );
  return tiles.map(tile => (
    <Tile
      key={[tile.level, tile.column, tile.row].join()}
      drawing={drawing}
      {...tile}
    />
  ));
});

const styles = StyleSheet.create({
  tile: { position: 'absolute', transformOrigin: 'top left' },
});
