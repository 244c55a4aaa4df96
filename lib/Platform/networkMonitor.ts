import type NetInfo from '@react-native-community/netinfo';
import type {NetInfoState} from '@react-native-community/netinfo';
import type {NetworkMonitor, NetworkType} from '../../types/device';

const getNetworkType = (state: NetInfoState): NetworkType => {
  // `isInternetReachable` stays false on iOS without polling, and null means not yet known.
  if (state.isConnected === false) {
    return 'none';
  }
  // A VPN hides the underlying transport, but Android still reports whether that is metered.
  const isMeteredVpn =
    state.type === 'vpn' && state.details.isConnectionExpensive;
  return state.type === 'cellular' || isMeteredVpn ? 'cellular' : 'wifi';
};

/** Call it once: `configure` ends existing subscriptions. */
export const createNetworkMonitor = (
  netInfo: typeof NetInfo,
): NetworkMonitor => {
  // By default the library polls a Google endpoint on iOS.
  netInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `fetch` returns a cached state, which is stale after iOS has suspended the app.
    getNetworkType: async () => getNetworkType(await netInfo.refresh()),
    subscribe: listener => {
      let previousType: NetworkType | undefined;
      return netInfo.addEventListener(state => {
        const networkType = getNetworkType(state);
        if (networkType !== previousType) {
          previousType = networkType;
          listener(networkType);
        }
      });
    },
  };
};
