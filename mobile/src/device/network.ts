import NetInfo from '@react-native-community/netinfo';

/** Reports whether `probeUrl` can be reached, now and at each change. Returns a way to stop. */
export function watchNetwork(probeUrl: string, report: (online: boolean) => void): () => void {
  // Without this, NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: probeUrl,
    reachabilityMethod: 'GET',
    // Any answer proves a connection, even an error.
    reachabilityTest: async () => {
      // Android may wrongly tell the listener below that there is no internet, and NetInfo corrects that only
      // when the probe's result changes. So every answered probe is reported from here.
      report(true);
      return true;
    },
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    report(isConnected !== false && isInternetReachable !== false),
  );
}
