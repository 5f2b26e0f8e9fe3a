import NetInfo from '@react-native-community/netinfo';

// Left to itself, NetInfo asks a Google address whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device joins, leaves or changes a network. Gives a function that stops. */
export const onNetworkChange = (listener: () => void): (() => void) =>
  NetInfo.addEventListener(listener);
