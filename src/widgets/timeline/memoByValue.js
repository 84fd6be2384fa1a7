import isEqual from 'fast-deep-equal';
import { memo } from 'react';

/**
 * For parts whose props are plain data. Any change lays the chart out afresh,
 * so comparing by identity would redraw everything on screen.
 */
export const memoByValue = Part => memo(Part, isEqual);
