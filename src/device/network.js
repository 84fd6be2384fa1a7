import NetInfo from '@react-native-community/netinfo';

// The library's reachability test calls a Google address, and the firm's server may be on a LAN.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = onChange =>
  NetInfo.addEventListener(state => onChange(state.isConnected !== false));
