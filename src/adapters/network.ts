import NetInfo from '@react-native-community/netinfo';

export interface NetworkAdapter {
  /** Reports whether `probeUrl` answers 204, until the returned function is called. */
  watchReachability(probeUrl: string, onChange: (isReachable: boolean) => void): () => void;
}

export const nativeNetwork: NetworkAdapter = {
  watchReachability(probeUrl, onChange) {
    // The default probe and Android's native check use Google hosts, which China blocks.
    NetInfo.configure({
      reachabilityUrl: probeUrl,
      reachabilityMethod: 'GET',
      reachabilityLongTimeout: 30_000,
      useNativeReachability: false,
    });
    // Both fields are null while unknown, which counts as reachable.
    return NetInfo.addEventListener((state) =>
      onChange(state.isConnected !== false && state.isInternetReachable !== false),
    );
  },
};
