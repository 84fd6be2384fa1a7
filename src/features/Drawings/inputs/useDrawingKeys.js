import { useIsFocused } from '@react-navigation/native';
import { useKeyDown } from '../../../device/browserEvents';

const PAN = 80;

export const useDrawingKeys = (view, marking) => {
  const plain = {
    ArrowLeft: () => view.panBy(PAN, 0),
    ArrowRight: () => view.panBy(-PAN, 0),
    ArrowUp: () => view.panBy(0, PAN),
    ArrowDown: () => view.panBy(0, -PAN),
    Escape: marking.sketch.clear,
  };
  const isFocused = useIsFocused();
  useKeyDown(event => {
    const { key, shiftKey, ctrlKey, metaKey } = event;
    const undoing = (ctrlKey || metaKey) && key.toLowerCase() === 'z';
    const act = undoing ? marking[shiftKey ? 'redo' : 'undo'] : plain[key];
    if (!act) return;
    event.preventDefault();
    act();
  }, isFocused && !marking.asking);
};
