import { Platform } from 'react-native';

const ASSET_NAMES = {
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
};

/** Phones ship one file a weight; the browser loads one variable font. */
export const font = (weight = 500) =>
  Platform.select({
    web: {
      fontFamily: '"Inter Variable", system-ui, sans-serif',
      fontWeight: String(weight),
    },
    default: { fontFamily: ASSET_NAMES[weight] },
  });
