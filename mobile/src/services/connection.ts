import { onlineManager } from '@tanstack/react-query';
import { apiUrl } from '@/constants/api-url';
import { watchNetwork } from '@/device/network';
import { useConnection } from '@/store/connection';

/** Tells the screens and TanStack Query whether the backend can be reached. Returns a way to stop. */
export const watchConnection = () =>
  watchNetwork(`${apiUrl()}/health`, (online) => {
    useConnection.setState({ online });
    onlineManager.setOnline(online);
  });
