import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const useScreenReader = () => {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
    const watch = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setEnabled,
    );
    return () => watch.remove();
  }, []);
  return enabled;
};
