import { useCallback, useState } from 'react';

/** A view's `{width, height}`, null until laid out, and the `onLayout` for it. */
export const useViewSize = () => {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    // A screen hidden behind another measures zero in the browser.
    if (!width || !height) return;
    setSize(last =>
      last?.width === width && last.height === height
        ? last
        : { width, height },
    );
  }, []);
  return [size, onLayout];
};

/** The factor that makes `content` fit inside `box`, or cover it. */
export const fitScale = (content, box, fit = 'contain') =>
  (fit === 'cover' ? Math.max : Math.min)(
    box.width / content.width,
    box.height / content.height,
  );
