import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { apiUrl } from '@/constants/api-url';
import { useConnection } from '@/store/connection';

function setOnline(online: boolean): void {
  useConnection.setState({ online });
  onlineManager.setOnline(online);
}

/** Keeps the store and the query cache told whether the backend can be reached. Returns a way to stop. */
export function watchConnection(): () => void {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl()}/health`,
    reachabilityMethod: 'GET',
    // Any answer shows a connection. A server in trouble says so itself.
    reachabilityTest: async () => {
      // Listeners get Android's own verdict after each network event, and the probe's only when that changes.
      setOnline(true);
      return true;
    },
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    setOnline(isConnected !== false && isInternetReachable !== false),
  );
}
