import NetInfo from '@react-native-community/netinfo';
import { SECOND_MS } from '@school-wallet/contract';
import { AppState } from 'react-native';

const RECHECK_MS = 3 * SECOND_MS;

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
  let connected = true;
  const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    connected = isConnected !== false;
    report(connected && isInternetReachable !== false);
  });

  // A connection that returns in the background may send no event, and NetInfo stops probing while it has none.
  const recheck = () => connected || void NetInfo.refresh();
  const timer = setInterval(recheck, RECHECK_MS);
  const returns = AppState.addEventListener('change', recheck);
  return () => {
    stopListening();
    clearInterval(timer);
    returns.remove();
  };
}
