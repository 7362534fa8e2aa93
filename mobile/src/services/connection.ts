import { apiUrl } from '@/constants/api-url';
import { watchNetwork } from '@/device/network';
import { setOnline } from '@/store/connection';

/** Keeps track of whether the backend can be reached. Returns a way to stop. */
export const watchConnection = () => watchNetwork(`${apiUrl()}/health`, setOnline);
