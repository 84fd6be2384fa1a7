export const DEFAULT_SERVER_URL = window.location.origin;
export const ASKS_FOR_SERVER = false;
