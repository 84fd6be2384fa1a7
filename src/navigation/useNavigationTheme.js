import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { usePalette } from '../theme';

export const useNavigationTheme = () => {
  const palette = usePalette();
  return useMemo(
    () => ({
      ...(palette.dark ? DarkTheme : DefaultTheme),
      colors: {
        primary: palette.brand,
        background: palette.canvas,
        card: palette.card,
        text: palette.text,
        border: palette.hairline,
        notification: palette.errorFill,
      },
    }),
    [palette],
  );
};
