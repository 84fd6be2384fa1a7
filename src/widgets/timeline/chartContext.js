import { createContext, useContext } from 'react';

/** The chart's measurements, its `scroll` and its press handlers. Nothing in it changes while scrolling. */
export const ChartContext = createContext(null);

export const useChart = () => useContext(ChartContext);
