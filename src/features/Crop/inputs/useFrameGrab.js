import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dragHandle, handleAt, wholePixels } from '#rules/cropEditor/frame.js';
import { toScreen } from '../../../widgets/PanZoom/camera';

/** How far from an edge a thumb still takes it, on screen. */
export const REACH = 28;

const isInView = (box, viewport) => {
  'worklet';
  return (
    box.left >= 0 &&
    box.top >= 0 &&
    box.left + box.width <= viewport.width &&
    box.top + box.height <= viewport.height
  );
};

/**
 * Lets a drag take the frame or a handle. It writes only to `live`, and reports
 * one edit when it ends. `grip` is the handle held and where, or null.
 */
export const useFrameGrab = ({ session, live, view, onEdit }) => {
  const { camera, bounds } = view;
  const { size } = session;
  const keepShape = session.step.preset !== 'free';
  const grip = useSharedValue(null);

  const grab = useMemo(
    () => ({
      begin: point => {
        'worklet';
        const crop = live.value;
        const handle = handleAt(crop, point, REACH / camera.value.scale);
        if (!handle) return false;
        // Zoomed in past the frame's edges, a drag inside it has to pan.
        const isInside = !handle.x && !handle.y;
        const box = toScreen(camera.value, crop);
        if (isInside && !isInView(box, bounds.viewport)) return false;
        grip.value = { handle, crop, from: point, at: point };
        return true;
      },
      move: at => {
        'worklet';
        const { handle, crop, from } = grip.value;
        const [dx, dy] = [at.x - from.x, at.y - from.y];
        live.value = dragHandle(size, crop, handle, dx, dy, keepShape);
        grip.value = { handle, crop, from, at };
      },
      end: finished => {
        'worklet';
        const crop = finished ? wholePixels(size, live.value) : null;
        live.value = crop ?? grip.value.crop;
        grip.value = null;
        if (crop) scheduleOnRN(onEdit, { type: 'frame', crop });
      },
    }),
    [bounds, camera, grip, keepShape, live, onEdit, size],
  );

  return { grab, grip };
};
