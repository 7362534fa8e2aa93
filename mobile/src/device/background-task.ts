import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'fetch-news';
/** The shortest gap that Android allows. Both systems take it as a minimum, and may wait for hours. */
const GAP_MINUTES = 15;

// Where the system refuses, as Expo Go does on iOS, the open app still fetches its news.
const ignore = () => {};

/** The one job that the system runs now and then while the app is closed. */
export const backgroundTask = {
  define: (run: () => Promise<void>): void =>
    defineTask(NAME, () =>
      run().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  start: (): void => void registerTaskAsync(NAME, { minimumInterval: GAP_MINUTES }).catch(ignore),
  stop: (): void => void unregisterTaskAsync(NAME).catch(ignore),
};
