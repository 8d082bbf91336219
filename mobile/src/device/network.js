import NetInfo from '@react-native-community/netinfo';

// The default reachability check contacts a third party; the app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
