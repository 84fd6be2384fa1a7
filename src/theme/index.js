export { font } from './fonts';
export { radius, space, TARGET, useLayout } from './metrics';
export { makeStyles, PaletteProvider, usePalette } from './PaletteProvider';
export { toneColors } from './palettes';
export { filledWith, stylePer } from './stylePer';
