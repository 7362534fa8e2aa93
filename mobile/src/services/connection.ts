import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { apiUrl } from '@/constants/api-url';
import { useConnection } from '@/store/connection';

/** Keeps the store and the query cache told whether the backend can be reached. Returns a way to stop. */
export function watchConnection(): () => void {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl()}/health`,
    reachabilityMethod: 'GET',
    // Any answer shows a connection. A server in trouble says so itself.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected !== false && isInternetReachable !== false;
    useConnection.setState({ online });
    onlineManager.setOnline(online);
  });
}
