export const MapPin = () => null;
