import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Always false in a browser, whose window shrinks instead. */
export const useKeyboardShown = () => {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsShown(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isShown;
};
