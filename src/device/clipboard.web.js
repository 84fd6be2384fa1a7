import { Clipboard } from 'react-native';

// Unlike navigator.clipboard, this also works on a LAN address without HTTPS.
export const copyText = async text => Clipboard.setString(text);
