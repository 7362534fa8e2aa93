// The server clock's offset is saved, so that an app started offline still knows the right date.
import { useClock } from '@/store/clock';
import { saved } from './saved/saved';

export async function restoreClock(): Promise<void> {
  const clock = await saved.clock.read();
  if (clock) useClock.setState(clock.state);
}

/** Returns a way to stop. A failed save costs little, since every answer tells the server's time. */
export const keepSavingClock = () =>
  useClock.subscribe((state) => saved.clock.write({ state }).catch(() => {}));
