import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { makeStyles } from '../../../theme';
import { toScreen } from '../../../widgets/PanZoom/camera';

const RADIUS = 52;
const POWER = 3;
const CLEAR_OF_THUMB = 104;

const onEdge = (side, start, length, pointer) => {
  'worklet';
  if (side) return side < 0 ? start : start + length;
  return Math.min(Math.max(pointer, start), start + length);
};

/** A loupe on the handle being dragged, which the thumb itself hides. */
export const Magnifier = ({ view, live, grip, children }) => {
  const styles = useStyles();
  const { camera } = view;
  const { viewport } = view.bounds;

  const lens = useDerivedValue(() => {
    const held = grip.value;
    if (!held || (!held.handle.x && !held.handle.y)) return null;
    const crop = live.value;
    const x = onEdge(held.handle.x, crop.x, crop.w, held.at.x);
    const y = onEdge(held.handle.y, crop.y, crop.h, held.at.y);
    const scale = camera.value.scale * POWER;
    return {
      spot: toScreen(camera.value, { x, y, w: 0, h: 0 }),
      camera: { scale, x: RADIUS - x * scale, y: RADIUS - y * scale },
    };
  });

  const floating = useAnimatedStyle(() => {
    if (!lens.value) return { opacity: 0, left: 0, top: 0 };
    const { left, top } = lens.value.spot;
    const above = top - CLEAR_OF_THUMB - RADIUS;
    const inward = left < viewport.width / 2 ? 1 : -1;
    // With no room above the thumb, it stands beside it.
    const centre = above < 0 ? left + inward * CLEAR_OF_THUMB : left;
    return {
      opacity: 1,
      left: Math.min(Math.max(centre - RADIUS, 0), viewport.width - 2 * RADIUS),
      top: Math.max(above, 0),
    };
  });

  const enlarged = useAnimatedStyle(() => {
    const { x, y, scale } = lens.value?.camera ?? { x: 0, y: 0, scale: 1 };
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const edges = useAnimatedStyle(() =>
    toScreen(lens.value?.camera ?? { x: 0, y: 0, scale: 0 }, live.value),
  );

  return (
    <Animated.View style={[styles.loupe, floating]} testID="crop-magnifier">
      <Animated.View style={[styles.content, view.bounds.content, enlarged]}>
        {children}
      </Animated.View>
      <Animated.View style={[styles.edges, edges]} />
      <Animated.View style={styles.rim} />
    </Animated.View>
  );
};

const useStyles = makeStyles(palette => ({
  loupe: {
    position: 'absolute',
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: palette.stage,
    pointerEvents: 'none',
  },
  content: { position: 'absolute', transformOrigin: 'top left' },
  edges: { position: 'absolute', borderWidth: 2, borderColor: palette.today },
  rim: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS,
    borderWidth: 3,
    borderColor: palette.onStage,
  },
}));
