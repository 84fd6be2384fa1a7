import { createContext, useContext } from 'react';

/** The chart's measurements, its `scroll` and its press handlers. Nothing in it changes while scrolling. */
export const ChartContext = createContext(null);

export const useChart = () => useContext(ChartContext);

/** What is being dragged, or null. It is apart from the chart, so that picking something up redraws little. */
export const HeldContext = createContext(null);

export const useHeld = () => useContext(HeldContext);
