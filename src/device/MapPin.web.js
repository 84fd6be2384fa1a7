export const HAS_MAP = false;

export const MapPin = () => null;
