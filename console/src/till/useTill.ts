import { useEffect, useState, useSyncExternalStore } from 'react';
import { queryClient } from '../api/queries';
import { takeKeyboard } from './keyboard';
import { openTill } from './payments';
import { createRunner } from './runner';

/** `tillId` is undefined until the server is first heard from, and null while the till cannot be opened. */
export function useTill(token: string) {
  const [tillId, setTillId] = useState<string | null>();
  const [runner] = useState(() =>
    createRunner({
      open: () => openTill(token),
      onIdentified: setTillId,
      onSettled: () => void queryClient.invalidateQueries(),
    }),
  );
  useEffect(() => runner.start(), [runner]);
  useEffect(() => takeKeyboard(runner), [runner]);
  return {
    tillId,
    state: useSyncExternalStore(runner.subscribe, runner.getState),
    dispatch: runner.dispatch,
  };
}
