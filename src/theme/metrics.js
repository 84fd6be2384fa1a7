import { useWindowDimensions } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { sm: 8, panel: 12, pill: 20 };

/** The least size of anything that can be pressed, for gloved thumbs. */
export const TARGET = 44;

const NARROW_BELOW = 380;
const WIDE_FROM = 900;

export const useLayout = () => {
  const { width, height } = useWindowDimensions();
  return {
    narrow: width < NARROW_BELOW,
    wide: width >= WIDE_FROM,
    width,
    height,
  };
};
