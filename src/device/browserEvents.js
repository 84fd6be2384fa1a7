export const HAS_POINTER = false;

export const useKeyDown = () => {};

export const useWheel = () => {};
