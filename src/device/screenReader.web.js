// A browser does not tell. Its screen readers reach controls that only show on focus.
export const useScreenReader = () => false;
