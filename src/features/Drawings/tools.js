import { KIND_LABELS } from '#rules/drawings/markups.js';
import { HAS_POINTER } from '../../device/browserEvents';

const OUTLINE_HINT = 'Tap each corner, or drag across a rectangular room.';
const LINE_HINT = 'Drag from one end to the other, or tap each end.';

/**
 * The tools, in the order shown. `shape` is what the pointer draws. One with a
 * `finish` leaves its points to be adjusted until the button of that name is pressed.
 */
export const TOOLS = {
  move: {
    label: 'Move',
    icon: 'hand-left-outline',
    hint: `Drag to move. ${HAS_POINTER ? 'Scroll' : 'Pinch'} to zoom.`,
  },
  calibrate: {
    label: 'Calibrate',
    icon: 'contract-outline',
    shape: 'segment',
    finish: 'Enter length',
    hint: 'Draw a line over a length that you know. The longer, the better.',
  },
  distance: {
    icon: 'resize-outline',
    shape: 'segment',
    finish: 'Save',
    hint: LINE_HINT,
  },
  area: {
    icon: 'grid-outline',
    shape: 'outline',
    finish: 'Save',
    hint: OUTLINE_HINT,
  },
  perimeter: {
    icon: 'scan-outline',
    shape: 'outline',
    finish: 'Save',
    hint: OUTLINE_HINT,
  },
  pen: { icon: 'pencil-outline', shape: 'stroke', hint: 'Draw freehand.' },
  line: { icon: 'remove-outline', shape: 'segment', hint: LINE_HINT },
  rect: {
    icon: 'square-outline',
    shape: 'box',
    hint: 'Drag from corner to corner.',
  },
  text: { icon: 'text-outline', shape: 'point', hint: 'Tap where it goes.' },
  eraser: {
    label: 'Eraser',
    icon: 'backspace-outline',
    shape: 'stroke',
    hint: 'Tap a mark, or sweep across several.',
  },
};

export const toolLabel = tool => TOOLS[tool].label ?? KIND_LABELS[tool];
