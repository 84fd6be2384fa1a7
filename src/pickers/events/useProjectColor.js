import { useCallback } from 'react';
import { usePalette } from '../../theme';

const TINT_ALPHA = { light: '1F', dark: '59' };

/**
 * `colorOf(projectId)` gives `fill`, which carries white text, and `tint`, which
 * carries the theme's. The palette's last colour is kept for work with no project.
 */
export const useProjectColor = () => {
  const { series, dark } = usePalette();
  return useCallback(
    projectId => {
      const last = series.length - 1;
      const fill =
        series[projectId ? parseInt(projectId.slice(-6), 16) % last : last];
      return { fill, tint: fill + TINT_ALPHA[dark ? 'dark' : 'light'] };
    },
    [series, dark],
  );
};
