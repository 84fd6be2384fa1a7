export const DEFAULT_SERVER_URL = null;
export const ASKS_FOR_SERVER = true;
