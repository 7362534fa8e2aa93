import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

export const useConnection = create(() => ({ online: true }));

/** Tells the screens and TanStack Query whether the backend can be reached. */
export function setOnline(online: boolean): void {
  useConnection.setState({ online });
  onlineManager.setOnline(online);
}

export const useOnline = () => useConnection((state) => state.online);

/** For a write that the keyboard's return key can start too: offline it does nothing, like its WriteButton. */
export const whenOnline = (write: () => unknown) => () => {
  if (useConnection.getState().online) void write();
};
