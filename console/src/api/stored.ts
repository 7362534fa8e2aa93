import { useSyncExternalStore } from 'react';

/** A value in the browser's storage that components can watch. */
function storedText(storage: Storage, name: string) {
  const listeners = new Set<() => void>();
  const get = () => storage.getItem(name);
  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  return {
    get,
    subscribe,
    set(value: string | null) {
      if (value === null) storage.removeItem(name);
      else storage.setItem(name, value);
      listeners.forEach((listener) => listener());
    },
  };
}

export const useStored = ({ subscribe, get }: ReturnType<typeof storedText>) =>
  useSyncExternalStore(subscribe, get);

/** Office computers are shared, so a staff session goes with its tab. */
export const staffToken = storedText(sessionStorage, 'staff-token');
export const chosenSchoolId = storedText(sessionStorage, 'school');
export const tillKey = storedText(localStorage, 'till-key');

/** Opens nothing. It gives this browser its own login lock, so that a stranger's guesses cannot keep staff out. */
export const knownDeviceOf = (username: string) =>
  storedText(localStorage, `known-device:${username.trim().toLowerCase()}`);

/** Where 0.1.0 kept a payment that had got no answer. */
export const firstReleasePayout = storedText(sessionStorage, 'unanswered-payout');
export const firstReleaseSale = storedText(localStorage, 'till-unsettled');
