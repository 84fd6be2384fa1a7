export const DaySections = () => null;
